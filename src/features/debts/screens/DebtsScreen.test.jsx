import { screen } from '@testing-library/react-native';

import { renderPlan } from '../../../../test/support/renderPlan';
import { renderVisa } from '../../../../test/support/renderVisa';
import { pressButton } from '../../../../test/support/screenActions';
import { buildArchiveDebtChanges } from '../../../domain/debts/debtChanges';

const TAB_ROUTE = { name: 'Debts' };

const getVisaRow = () => screen.getByRole('button', { name: /^Visa card/ });

test('offers to add the first debt', async () => {
  const app = await renderPlan(() => {}, { route: TAB_ROUTE });

  await pressButton(app, 'Add debt');

  expect(app.getCurrentRoute().name).toBe('DebtEditor');
});

test('shows the balance, terms, owner and confirmation date', async () => {
  const values = { balance: 8420_50, aprMilliPercent: 24_990, minimum: 245_00, dueDay: 16 };

  await renderVisa(values, { route: TAB_ROUTE, startDate: '2027-01-12' });

  expect(getVisaRow()).toHaveTextContent(
    /\$8,420\.5024\.99% APR · \$245 min · due 16th.*Joint · confirmed Jan 12$/,
  );
});

test('asks to recheck a balance older than 45 days', async () => {
  await renderVisa({}, { route: TAB_ROUTE, startDate: '2026-11-28' });

  expect(getVisaRow()).toHaveTextContent(/Recheck/);
});

test('marks an offline edit as not synced', async () => {
  const app = await renderVisa({}, { route: TAB_ROUTE });
  await app.goOffline();

  await app.saveChanges([{ collection: 'debts', recordId: 'visa', fields: { dueDay: 3 } }]);

  expect(getVisaRow()).toHaveTextContent(/Not synced/);
});

test('masks every amount on request', async () => {
  const app = await renderVisa({}, { route: TAB_ROUTE });

  await pressButton(app, 'Hide amounts');

  expect(screen.queryByText(/\$\d/)).toBeNull();
});

test('puts the Paywall before the debt-free date on the free tier', async () => {
  const app = await renderVisa({}, { route: TAB_ROUTE });

  await pressButton(app, /See your debt-free date/);

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'Paywall',
    params: { returnTo: { name: 'StrategyCompare' } },
  });
});

test('restores an archived debt', async () => {
  const app = await renderVisa({}, { route: TAB_ROUTE });
  await app.saveChanges(buildArchiveDebtChanges('visa'));

  await pressButton(app, /Archived debts/);
  await pressButton(app, 'Restore Visa card');

  expect(app.getRecords('debts')[0].archived).toBe(false);
});
