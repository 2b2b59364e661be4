import { screen } from '@testing-library/react-native';

import { renderPlan } from '../../../../test/support/renderPlan';
import { renderVisa } from '../../../../test/support/renderVisa';
import { pressButton } from '../../../../test/support/screenActions';
import { buildArchiveDebtChanges } from '../../../domain/debts/debtChanges';
import { buildNotDueChanges } from '../../../domain/ledger/obligationChanges';
import { selectPastDueObligations } from '../../../store/selectors/commitments';

const DETAIL_ROUTE = { name: 'DebtDetail', params: { debtId: 'visa' } };

test('shows estimated interest apart from the balance', async () => {
  await renderVisa(
    { balance: 1000_00, aprMilliPercent: 12_000 },
    { route: DETAIL_ROUTE, startDate: '2026-12-18' },
  );

  expect(screen.getByText('Estimated interest')).toBeVisible();
  expect(screen.getByText('$10.00')).toBeVisible();
});

test('says when a promotional rate ends', async () => {
  const promotion = { aprMilliPercent: 0, endMonth: '2027-06' };

  await renderVisa({ aprMilliPercent: 24_990, promotion }, { route: DETAIL_ROUTE });

  expect(screen.getByText('Promotional rate through June 2027, then 24.99% APR.')).toBeVisible();
});

test('asks for the minimum of a card that was added with no balance and gained one', async () => {
  const buildPlan = (builder) =>
    builder.updateBalance(builder.addDebt({ id: 'visa', balance: 0, minimum: 0 }), 500_00);

  await renderPlan(buildPlan, { route: DETAIL_ROUTE });

  expect(screen.getByRole('button', { name: /^Add its minimum payment/ })).toBeVisible();
});

test('opens Confirm Action for a payment with no paycheck', async () => {
  const app = await renderVisa({}, { route: DETAIL_ROUTE });

  await pressButton(app, 'Record payment');

  expect(app.getCurrentRoute()).toMatchObject({ name: 'ConfirmAction', params: { targetId: 'visa' } });
});

test('opens a payment from its history row', async () => {
  const app = await renderVisa({ paymentAmounts: [60_00] }, { route: DETAIL_ROUTE });

  await pressButton(app, /Extra payment/);

  expect(app.getCurrentRoute().name).toBe('PaymentDetail');
});

test('removes a mistyped lender balance from its history row', async () => {
  const buildPlan = (builder) =>
    builder.updateBalance(builder.addDebt({ id: 'visa', balance: 900_00 }), 9180_00);
  const app = await renderPlan(buildPlan, { route: DETAIL_ROUTE });

  await pressButton(app, /Balance updated/);
  await pressButton(app, 'Remove balance');

  expect(screen.queryByText('$9,180.00')).toBeNull();
  expect(screen.getByText('Starting balance')).toBeVisible();
});

test('opens a past month that was marked not due', async () => {
  const app = await renderVisa({ dueDay: 15 }, { route: DETAIL_ROUTE, startDate: '2027-01-10' });
  const [obligation] = selectPastDueObligations(app.planStore.getState());
  await app.saveChanges(buildNotDueChanges(obligation, true));

  await pressButton(app, /Not due/);

  expect(app.getCurrentRoute()).toMatchObject({ name: 'Obligation', params: { dueMonth: '2027-01' } });
});

test('keeps older rows for the full history', async () => {
  const app = await renderVisa({ paymentAmounts: Array(5).fill(10_00) }, { route: DETAIL_ROUTE });
  expect(screen.queryByText('Starting balance')).toBeNull();

  await pressButton(app, 'See all');

  expect(screen.getByText('Starting balance')).toBeVisible();
});

test('offers to restore a debt that the partner deletes meanwhile', async () => {
  const app = await renderVisa({}, { route: DETAIL_ROUTE });

  await app.savePartnerChanges(buildArchiveDebtChanges('visa'));

  expect(screen.getByText('This debt is archived')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Restore debt' })).toBeVisible();
});

test('links to the celebration of a debt that the partner paid off', async () => {
  function buildPlan(builder) {
    builder.addDebt({ id: 'visa' });
    builder.setUser('sam');
    builder.updateBalance('visa', 0);
  }
  const app = await renderPlan(buildPlan, { route: DETAIL_ROUTE });

  await pressButton(app, /^Paid off/);

  expect(screen.getByRole('heading', { name: 'Visa card is paid off' })).toBeVisible();
});

test('explains an unknown debt', async () => {
  await renderPlan(() => {}, { route: DETAIL_ROUTE });

  expect(screen.getByRole('heading', { name: 'We can’t find that here' })).toBeVisible();
});
