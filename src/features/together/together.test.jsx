import { fireEvent, screen } from '@testing-library/react-native';

import { addMeeting, addNextMove } from '../../../dev/seed/meetings';
import { chooseOption } from '../../../test/support/formActions';
import { renderPlan } from '../../../test/support/renderPlan';
import { enterText, pressButton } from '../../../test/support/screenActions';
import { buildDeleteNextMoveChanges, buildEditNextMoveChanges } from '../../domain/meetings/nextMoves';

function renderTogether(buildPlan = () => {}, options = {}) {
  return renderPlan(buildPlan, { route: { name: 'Together' }, ...options });
}

describe('the Together tab', () => {
  test('says what there is to talk about', async () => {
    await renderTogether((builder) => builder.addDebt({ dueDay: 15 }), { startDate: '2027-01-01' });

    expect(screen.getByText('1 thing to plan and 1 payment')).toBeOnTheScreen();
  });

  test('says when the last meeting was held', async () => {
    await renderTogether((builder) => addMeeting(builder), { startDate: '2027-01-10' });

    expect(screen.getByText('Money Meeting · last held Jan 10')).toBeOnTheScreen();
  });

  test('opens the Paywall from a locked entry', async () => {
    const app = await renderTogether();

    await pressButton(app, /^Agreements/);

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'agreements' } });
  });

  test('offers the invite without a partner', async () => {
    const app = await renderTogether(undefined, { hasPartner: false });

    await pressButton(app, /^Invite your partner/);

    expect(app.getCurrentRoute().name).toBe('InvitePartner');
  });

  test('opens the debt that an Activity row names', async () => {
    const app = await renderTogether((builder) => builder.addDebt({ id: 'visa' }));

    await pressButton(app, /Who did what/);
    await pressButton(app, /^Alex added a debt/);

    expect(app.getCurrentRoute()).toMatchObject({ name: 'DebtDetail', params: { debtId: 'visa' } });
  });
});

describe('a next move', () => {
  const renderNextMove = () => renderTogether((builder) => addNextMove(builder, { text: 'Call the bank' }));

  async function renderEditor() {
    const app = await renderNextMove();
    await pressButton(app, /^Call the bank/);
    return app;
  }

  test('is completed by its checkbox', async () => {
    const app = await renderNextMove();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Call the bank' }));
    await app.waitForIdle();

    expect(screen.getByText('Alex · done Jan 19')).toBeOnTheScreen();
  });

  test('rejects blank text', async () => {
    const app = await renderEditor();

    await enterText(app, 'What needs doing?', '  ');
    await pressButton(app, 'Save next move');

    expect(screen.getByText('Write a few words about what needs doing.')).toBeOnTheScreen();
  });

  test('keeps a field that the partner changes while the editor is open', async () => {
    const app = await renderEditor();
    await app.savePartnerChanges(
      buildEditNextMoveChanges(app.getRecords('nextMoves')[0], { text: 'Call Visa' }),
    );

    await chooseOption(app, 'Sam');
    await pressButton(app, 'Save next move');

    expect(app.getRecords('nextMoves')).toMatchObject([{ text: 'Call Visa', assigneeId: 'sam' }]);
  });

  test('is added again when saved after the partner deleted it', async () => {
    const app = await renderEditor();
    await app.savePartnerChanges(buildDeleteNextMoveChanges(app.getRecords('nextMoves')[0].id));

    await pressButton(app, 'Save next move');

    expect(screen.getByRole('checkbox', { name: 'Call the bank' })).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    const app = await renderEditor();

    await pressButton(app, 'Delete next move');
    await pressButton(app, 'Delete');

    expect(screen.getByText('No next moves right now')).toBeOnTheScreen();
  });
});
