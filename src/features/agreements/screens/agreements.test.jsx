import { screen } from '@testing-library/react-native';

import { addAgreement, addProposal } from '../../../../dev/seed/together';
import { chooseOption } from '../../../../test/support/formActions';
import { renderProPlan } from '../../../../test/support/renderProPlan';
import { enterText, pressButton } from '../../../../test/support/screenActions';
import { SAM } from '../../../../test/support/testHousehold';

function renderRoute(name, buildPlan, options) {
  function buildPlanWithVisa(builder) {
    builder.addDebt({ id: 'visa' });
    buildPlan?.(builder);
  }
  return renderProPlan(buildPlanWithVisa, { route: { name, params: { debtId: 'visa' } }, ...options });
}

const addSamProposal = (builder) =>
  addProposal(builder, { debtId: 'visa', borrowerId: 'sam', firstShare: 30, userId: 'sam' });

describe('proposing', () => {
  test('proposes a split by income from the list', async () => {
    const app = await renderRoute('Agreements');
    await pressButton(app, /Propose a split/);

    await chooseOption(app, 'By income');
    await enterText(app, 'Alex’s monthly pay', '3,000');
    await enterText(app, 'Sam’s monthly pay', '2,000');
    await pressButton(app, 'Send proposal');

    expect(screen.getByRole('heading', { name: 'Waiting for Sam' })).toBeOnTheScreen();
    expect(screen.getByText('Alex 60% · Sam 40%')).toBeOnTheScreen();
  });

  test('completes a counter-proposal to 100', async () => {
    const app = await renderRoute('AgreementDetail', addSamProposal);
    await pressButton(app, 'Adjust');

    await enterText(app, 'Sam’s share', '55 %');
    await pressButton(app, 'Send proposal');

    expect(app.getRecords('agreements').at(-1).shares).toEqual({ alex: 45, sam: 55 });
  });

  test('rejects a share above 100', async () => {
    const app = await renderRoute('AgreementEditor', addSamProposal);

    await enterText(app, 'Sam’s share', '120');
    await pressButton(app, 'Send proposal');

    expect(screen.getByText('Enter a whole number from 0 to 100.')).toBeOnTheScreen();
    expect(app.getRecords('agreements')).toHaveLength(1);
  });

  test('keeps the note when the proposer changes a proposal', async () => {
    await renderRoute('AgreementEditor', (builder) =>
      addProposal(builder, { debtId: 'visa', note: 'I use it most' }),
    );

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('I use it most');
  });

  test('renews a stale agreement in one press', async () => {
    const app = await renderRoute('AgreementDetail', (builder) =>
      addAgreement(builder, { debtId: 'visa', firstShare: 70, ageDays: 200 }),
    );

    await pressButton(app, 'Renew until Jul 19');

    expect(app.getRecords('agreements').at(-1)).toMatchObject({
      shares: { alex: 70, sam: 30 },
      reviewBy: '2027-07-19',
    });
  });
});

describe('responding', () => {
  test('activates an accepted proposal and gives the debt its owner', async () => {
    const app = await renderRoute('AgreementDetail', addSamProposal);

    await pressButton(app, 'Accept');

    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(app.getRecords('debts')[0].borrowerId).toBe('sam');
  });

  test('moves a declined proposal to the history', async () => {
    const app = await renderRoute('AgreementDetail', addSamProposal);

    await pressButton(app, 'Decline');
    await pressButton(app, 'Decline proposal');

    expect(screen.getByText('Alex declined · Jan 19')).toBeOnTheScreen();
  });

  test('offers the proposer Withdraw instead of Accept', async () => {
    await renderRoute('AgreementDetail', (builder) => addProposal(builder, { debtId: 'visa' }));

    expect(screen.getByRole('button', { name: 'Withdraw' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  test('shows a proposal read-only after a lapse', async () => {
    await renderRoute('AgreementDetail', addSamProposal, { hasLapsed: true });

    expect(screen.getByText('70%')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });
});

test('says that an agreement has ended when the partner leaves', async () => {
  const app = await renderRoute('AgreementDetail', (builder) => addAgreement(builder, { debtId: 'visa' }));

  await app.runAction(() => app.backend.callables.leaveHousehold(SAM));

  expect(screen.getByText('This agreement has ended')).toBeOnTheScreen();
});

describe('Partner Balance', () => {
  function addDecemberPayment(builder) {
    addAgreement(builder, { debtId: 'visa', ageDays: 60 });
    builder.confirmPayment({ targetType: 'debt', targetId: 'visa' }, { amount: 100_01, date: '2026-12-20' });
  }

  test('includes earlier months under All time', async () => {
    const app = await renderRoute('PartnerBalance', addDecemberPayment);

    await pressButton(app, 'Choose a period');
    await chooseOption(app, 'All time');

    expect(screen.getByLabelText('Agreed share: Alex $50.01, Sam $50')).toBeOnTheScreen();
  });

  test('stays readable after a lapse', async () => {
    await renderRoute('PartnerBalance', addDecemberPayment, { hasLapsed: true });

    expect(screen.getByText('Alex 50% · Sam 50%')).toBeOnTheScreen();
  });

  test('offers the invite with no partner', async () => {
    await renderRoute('PartnerBalance', null, { hasPartner: false });

    expect(screen.getByRole('button', { name: 'Invite your partner' })).toBeOnTheScreen();
  });

  test('keeps a payment confirmed in the app, and offers the invite, when the partner leaves', async () => {
    const app = await renderRoute('PartnerBalance', addDecemberPayment);
    await app.navigate('Obligation', { targetId: 'visa', dueMonth: '2027-02' });
    await pressButton(app, 'Already paid');

    await app.runAction(() => app.backend.callables.leaveHousehold(SAM));

    expect(screen.getByLabelText('Confirmed: Alex $150.01, Former partner $0')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Invite your partner' })).toBeOnTheScreen();
  });

  test('offers Pro on the free tier', async () => {
    await renderRoute('PartnerBalance', null, { isPro: false });

    expect(screen.getByRole('button', { name: 'See Zeroward Pro' })).toBeOnTheScreen();
  });
});
