import { createTestPlan } from '../../../test/support/testPlan';
import { selectDebt, selectDebtHistory, selectDebts, selectDebtTotals } from '../../store/selectors/debts';
import { buildArchiveDebtChanges, buildEditDebtChanges, buildUpdateBalanceChanges } from './debtChanges';

function createPlanWithDebt(values) {
  const builder = createTestPlan({ today: '2027-03-01' });
  builder.addDebt({ id: 'visa', balance: 1000_00, ...values });
  return builder;
}

const getDebt = (builder) => selectDebt(builder.state, 'visa');
const payExtra = (builder, values) => builder.confirmPayment({ targetId: 'visa' }, values);

describe('balance', () => {
  test('ignores a payment made before the lender balance and confirmed after it', () => {
    const builder = createPlanWithDebt();
    builder.setToday('2027-03-09');
    builder.updateBalance('visa', 900_00);
    builder.setToday('2027-03-10');

    payExtra(builder, { amount: 100_00, date: '2027-03-08' });

    expect(getDebt(builder).balance).toBe(900_00);
  });

  test('orders payments and a lender balance of one date by recording time', () => {
    const builder = createPlanWithDebt();

    payExtra(builder, { amount: 100_00 });
    builder.updateBalance('visa', 900_00);
    payExtra(builder, { amount: 30_00 });

    expect(getDebt(builder).balance).toBe(870_00);
  });

  test('keeps the latest lender balance when an older one is entered later', () => {
    const builder = createPlanWithDebt({ balance: 1000_00 });

    builder.updateBalance('visa', 1200_00, '2027-02-01');

    expect(getDebt(builder).balance).toBe(1000_00);
  });

  test('stops at 0 and asks for the lender balance', () => {
    const builder = createPlanWithDebt({ balance: 100_00 });

    payExtra(builder, { amount: 120_00 });

    expect(getDebt(builder)).toMatchObject({ balance: 0, needsLenderBalance: true, isPaidOff: false });
  });

  test('is paid off once the lender balance is 0', () => {
    const builder = createPlanWithDebt();

    builder.updateBalance('visa', 0);

    expect(getDebt(builder)).toMatchObject({ needsLenderBalance: false, isPaidOff: true, paidOffRatio: 1 });
  });

  test('omits a debt whose lender balance has not synced', () => {
    const { state } = createPlanWithDebt();

    expect(selectDebts({ ...state, records: { ...state.records, balanceUpdates: [] } })).toEqual([]);
  });
});

describe('on one date, from a device whose clock is an hour slow', () => {
  function applyWithSlowClock(builder, changes) {
    builder.applyChanges(changes, { userId: 'sam', time: builder.state.currentTime - 3_600_000 });
  }

  function updateBalanceWithSlowClock(builder, balance) {
    const values = { balance, asOfDate: builder.state.today };
    applyWithSlowClock(builder, buildUpdateBalanceChanges(getDebt(builder), values, builder.changeOptions));
  }

  test('a payment lowers the lender balance that its author had seen', () => {
    const builder = createPlanWithDebt({ balance: 1000_00 });

    applyWithSlowClock(builder, builder.buildPayment({ targetId: 'visa' }, { amount: 100_00 }));

    expect(getDebt(builder).balance).toBe(900_00);
    expect(selectDebtHistory(builder.state, 'visa')[0].balanceAfter).toBe(900_00);
  });

  test('a lender balance includes the payment that its author had seen', () => {
    const builder = createPlanWithDebt({ balance: 1000_00 });
    builder.setToday('2027-03-02');
    payExtra(builder, { amount: 100_00 });

    updateBalanceWithSlowClock(builder, 905_00);

    expect(getDebt(builder).balance).toBe(905_00);
  });

  test('a lender balance supersedes the one that its author had seen', () => {
    const builder = createPlanWithDebt({ balance: 1000_00 });

    updateBalanceWithSlowClock(builder, 1100_00);

    expect(getDebt(builder).balance).toBe(1100_00);
  });
});

describe('stale flag', () => {
  test.each([
    ['2027-04-15', false],
    ['2027-04-16', true],
  ])('for a balance of 2027-03-01, on %s it is %s', (today, isStale) => {
    const builder = createPlanWithDebt();

    builder.setToday(today);

    expect(getDebt(builder).isStale).toBe(isStale);
  });

  test('survives a payment and a rename', () => {
    const builder = createPlanWithDebt();
    builder.setToday('2027-05-01');

    payExtra(builder, { amount: 50_00 });
    builder.applyChanges(buildEditDebtChanges(getDebt(builder), { name: 'Card' }, builder.changeOptions));

    expect(getDebt(builder).isStale).toBe(true);
  });
});

describe('estimated interest', () => {
  test.each([
    ['2027-03-31', 0],
    ['2027-04-01', 10_00],
    ['2027-05-01', 20_10],
  ])('on 1,000 at 12 percent from 2027-03-01, by %s it is %i', (today, estimatedInterest) => {
    const builder = createPlanWithDebt({ aprMilliPercent: 12_000 });

    builder.setToday(today);

    expect(getDebt(builder)).toMatchObject({ balance: 1000_00, estimatedInterest });
  });

  test('follows the running balance', () => {
    const builder = createPlanWithDebt({ aprMilliPercent: 12_000 });
    builder.setToday('2027-05-01');

    payExtra(builder, { amount: 510_00, date: '2027-03-15' });

    expect(getDebt(builder).estimatedInterest).toBe(10_00 + 5_00);
  });

  test('uses the normal APR only after a promotion ends', () => {
    const promotion = { aprMilliPercent: 0, endMonth: '2027-04' };
    const builder = createPlanWithDebt({ aprMilliPercent: 12_000, promotion });

    builder.setToday('2027-05-01');

    expect(getDebt(builder).estimatedInterest).toBe(10_00);
  });

  test('is part of an amount due that is below the minimum', () => {
    const builder = createPlanWithDebt({ balance: 30_00, minimum: 50_00, aprMilliPercent: 12_000 });

    builder.setToday('2027-04-01');

    expect(getDebt(builder).amountDue).toBe(30_30);
  });
});

test('measures the paid-off amount from the highest lender balance', () => {
  const builder = createPlanWithDebt({ balance: 1000_00 });

  builder.updateBalance('visa', 1200_00);
  builder.updateBalance('visa', 900_00);

  expect(getDebt(builder)).toMatchObject({ paidOffAmount: 300_00, paidOffRatio: 0.25 });
});

test('totals include paid-off debts and omit deleted ones', () => {
  const builder = createPlanWithDebt({ balance: 1000_00 });
  builder.updateBalance(builder.addDebt({ balance: 400_00 }), 0);
  builder.applyChanges(buildArchiveDebtChanges(builder.addDebt({ balance: 7000_00 })));

  const totals = selectDebtTotals(builder.state);

  expect(totals).toMatchObject({ balance: 1000_00, paidOffAmount: 400_00, openDebtCount: 1 });
});

test('totals keep a paid-off debt that is archived', () => {
  const builder = createPlanWithDebt({ balance: 1000_00 });
  builder.updateBalance('visa', 0);

  builder.applyChanges(buildArchiveDebtChanges('visa'));

  expect(selectDebtTotals(builder.state)).toMatchObject({ paidOffAmount: 1000_00, openDebtCount: 0 });
});

test('lists history newest first with the running balance', () => {
  const builder = createPlanWithDebt({ balance: 1000_00 });
  builder.setToday('2027-03-20');
  builder.updateBalance('visa', 920_00, '2027-03-10');
  payExtra(builder, { amount: 50_00, date: '2027-03-15' });
  payExtra(builder, { amount: 100_00, date: '2027-03-05' });

  expect(selectDebtHistory(builder.state, 'visa')).toMatchObject([
    { kind: 'payment', balanceAfter: 870_00 },
    { kind: 'balanceUpdate', balanceAfter: 920_00, change: 20_00 },
    { kind: 'payment', balanceAfter: 900_00 },
    { kind: 'balanceUpdate', balanceAfter: 1000_00, change: null },
  ]);
});
