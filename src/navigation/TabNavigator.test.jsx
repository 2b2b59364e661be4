import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { addNextMove } from '../../dev/seed/meetings';
import { renderPlan } from '../../test/support/renderPlan';
import { pressButton } from '../../test/support/screenActions';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

test('selects the tab that is pressed', async () => {
  const app = await renderPlan(() => {});

  fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Buckets' }));
  await app.waitForIdle();

  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Buckets');
});

describe('a tab that is not selected', () => {
  async function renameDebtAfterLeavingTab() {
    const app = await renderPlan((builder) => builder.addDebt({ name: 'Visa' }), {
      route: { name: 'Debts' },
    });
    const [{ id: recordId }] = app.getRecords('debts');
    await app.navigate('Buckets');
    await app.savePartnerChanges([{ collection: 'debts', recordId, fields: { name: 'Travel card' } }]);
    return app;
  }

  test('does not render a change', async () => {
    await renameDebtAfterLeavingTab();

    expect(screen.getByText('Visa', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('shows the change once it is selected', async () => {
    const app = await renameDebtAfterLeavingTab();

    await app.navigate('Debts');

    expect(screen.getByText('Travel card')).toBeOnTheScreen();
  });
});

test('includes the badge count in the name of a tab', async () => {
  await renderPlan((builder) => addNextMove(builder, { dueDate: builder.state.today }));

  expect(screen.getByRole(TAB_ROLE, { name: 'Together, 1 thing waiting for you' })).toBeOnTheScreen();
});

test('replaces the add menu with the chosen editor', async () => {
  const app = await renderPlan(() => {});

  await pressButton(app, 'Add to your plan');
  await pressButton(app, /^Next move/);

  expect(app.navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'NextMoveEditor']);
});
