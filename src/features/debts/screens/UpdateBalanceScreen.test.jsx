import { screen } from '@testing-library/react-native';

import { renderPlan } from '../../../../test/support/renderPlan';
import { renderVisa } from '../../../../test/support/renderVisa';
import { enterText, pressButton } from '../../../../test/support/screenActions';

const DETAIL_ROUTE = { name: 'DebtDetail', params: { debtId: 'visa' } };
const UPDATE_ROUTE = { name: 'UpdateBalance', params: { debtId: 'visa' } };

test('adds the lender’s figure and its difference to the history', async () => {
  const app = await renderVisa({ balance: 900_00 }, { route: DETAIL_ROUTE });
  await pressButton(app, 'Update balance');

  await enterText(app, 'Lender balance', '918.50');
  await pressButton(app, 'Confirm balance');

  expect(screen.getByText('Up $18.50')).toBeVisible();
});

test('asks for the lender’s figure once payments reach 0', async () => {
  await renderVisa({ balance: 500_00, paymentAmounts: [500_00] }, { route: UPDATE_ROUTE });

  expect(screen.getByText('Your payments reached zero')).toBeVisible();
});

test('replaces a figure that was mistyped on the same day', async () => {
  const app = await renderVisa({ balance: 50_000_00 }, { route: DETAIL_ROUTE });
  await pressButton(app, 'Update balance');

  await enterText(app, 'Lender balance', '5000');
  await pressButton(app, 'Confirm balance');

  expect(screen.getByText('of $5,000 paid off')).toBeVisible();
});

function planLastPayment(builder) {
  builder.addDebt({ id: 'visa', balance: 50_00, minimum: 50_00 });
  builder.recordPaycheck({ amount: 1000_00 });
}

test('opens at 0 when the editor pays off a debt with an open line', async () => {
  const app = await renderPlan(planLastPayment, {
    route: { name: 'DebtEditor', params: { debtId: 'visa' } },
  });

  await enterText(app, 'Balance', '0');
  await pressButton(app, 'Save changes');

  expect(screen.getByRole('switch', { name: 'The planned $50 was paid' })).toBeChecked();
});

test('confirms the open line that paid the debt off', async () => {
  const app = await renderPlan(planLastPayment, { route: UPDATE_ROUTE });

  await enterText(app, 'Lender balance', '0');
  await pressButton(app, 'Mark as paid off');

  expect(app.getRecords('confirmations')).toMatchObject([{ targetId: 'visa', amount: 50_00 }]);
});

test('confirms a former partner’s line as paid by the user', async () => {
  function buildPlan(builder) {
    builder.addDebt({ id: 'visa' });
    builder.recordPaycheck({ amount: 1000_00, earnerId: 'former-partner' });
  }
  const app = await renderPlan(buildPlan, { route: UPDATE_ROUTE });

  await enterText(app, 'Lender balance', '0');
  await pressButton(app, 'Mark as paid off');

  expect(app.getRecords('confirmations')).toMatchObject([{ paidBy: 'alex' }]);
});

test('celebrates a confirmed 0 on the last debt', async () => {
  const app = await renderVisa({}, { route: UPDATE_ROUTE });

  await enterText(app, 'Lender balance', '0');
  await pressButton(app, 'Mark as paid off');

  expect(screen.getByText('That was the last one. You’re debt-free!')).toBeVisible();
});
