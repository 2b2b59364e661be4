import { screen } from '@testing-library/react-native';

import { renderForecast } from '../../../../test/support/renderForecast';
import { enterText, pressButton } from '../../../../test/support/screenActions';

const ROUTE = { name: 'Scenarios' };

function buildScenario(name, values) {
  const result = { outcome: 'paidOff', debtFreeMonth: '2028-09', totalInterest: 724_85 };
  const fields = { name, strategy: 'avalanche', extraMonthly: 100_00, lumpSums: [], result, ...values };
  return { collection: 'scenarios', recordId: name, fields };
}

test('saves the choices on screen under a name', async () => {
  const app = await renderForecast();
  await enterText(app, 'Extra each month', '100');

  await pressButton(app, /Save as a scenario/);
  await enterText(app, 'Name', 'Steady');
  await pressButton(app, 'Save scenario');

  expect(app.getRecords('scenarios')).toMatchObject([buildScenario('Steady').fields]);
});

test('says what one scenario saves over the other', async () => {
  const changes = [buildScenario('Steady'), buildScenario('Quick', { strategy: 'snowball' })];

  await renderForecast({ route: ROUTE, changes });

  expect(screen.getByText('Saves $71')).toBeOnTheScreen();
});

test('compares an older scenario with the newest', async () => {
  const changes = ['Oldest', 'Middle', 'Newest'].map((name) => buildScenario(name));
  const app = await renderForecast({ route: ROUTE, changes });

  await pressButton(app, 'Compare Oldest');

  expect(
    screen.getByLabelText(/zero\. Newest: September 2028\. Oldest: September 2028\.$/),
  ).toBeOnTheScreen();
});

test('opens a scenario in Strategy Compare', async () => {
  const app = await renderForecast({ route: ROUTE, partnerChanges: [buildScenario('Steady')] });

  await pressButton(app, 'Open Steady');

  expect(screen.getByLabelText('Extra each month')).toHaveDisplayValue('100');
});

test('makes the partner’s scenario the plan', async () => {
  const app = await renderForecast({ route: ROUTE, partnerChanges: [buildScenario('Steady')] });
  await pressButton(app, 'Open Steady');

  await pressButton(app, 'Use this plan');

  expect(screen.getByText(/Alex chose it on Jan 19/)).toBeOnTheScreen();
  expect(app.getRecords('settings')[0].payoffPlan.extraMonthly).toBe(100_00);
});

test('renames a scenario', async () => {
  const app = await renderForecast({ route: ROUTE, changes: [buildScenario('Steady')] });

  await pressButton(app, 'Edit Steady');
  await enterText(app, 'Name', 'Slow and steady');
  await pressButton(app, 'Save scenario');

  expect(screen.getByLabelText('Open Slow and steady')).toBeOnTheScreen();
});

test('deletes a scenario after asking', async () => {
  const app = await renderForecast({ route: ROUTE, changes: [buildScenario('Steady')] });

  await pressButton(app, 'Edit Steady');
  await pressButton(app, 'Delete scenario');
  await pressButton(app, 'Delete');

  expect(screen.getByText('No scenarios yet')).toBeOnTheScreen();
});

test.each([
  ['the partner’s scenario', { partnerChanges: [buildScenario('Steady')] }],
  ['a scenario after a lapse', { changes: [buildScenario('Steady')], hasLapsed: true }],
])('shows %s read-only', async (_, options) => {
  await renderForecast({ route: ROUTE, ...options });

  expect(screen.getByLabelText('Open Steady')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Edit Steady')).not.toBeOnTheScreen();
});
