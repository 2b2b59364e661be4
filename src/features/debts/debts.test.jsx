import { screen } from '@testing-library/react-native';

import { renderPlan } from '../../../test/support/renderPlan';
import { enterText, pressButton } from '../../../test/support/screenActions';
import { buildArchiveDebtChanges } from '../../domain/debts/debtChanges';
import { buildNotDueChanges } from '../../domain/ledger/obligationChanges';
import { selectPastDueObligations } from '../../store/selectors/commitments';

const TAB_ROUTE = { name: 'Debts' };
const DETAIL_ROUTE = { name: 'DebtDetail', params: { debtId: 'visa' } };
const UPDATE_ROUTE = { name: 'UpdateBalance', params: { debtId: 'visa' } };

/** Renders a plan with one debt, after an extra payment of each of `paymentAmounts`. */
function renderVisa({ paymentAmounts = [], ...values }, options) {
  return renderPlan((builder) => {
    builder.addDebt({ id: 'visa', ...values });
    for (const amount of paymentAmounts) builder.confirmPayment({ targetId: 'visa' }, { amount });
  }, options);
}

const getVisaRow = () => screen.getByRole('button', { name: /^Visa card/ });

describe('the Debts tab', () => {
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
});

describe('Debt detail', () => {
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
});

describe('Update balance', () => {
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
});
