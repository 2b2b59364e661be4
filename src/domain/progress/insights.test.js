import { choosePayoffPlan } from '../../../test/support/choosePayoffPlan';
import { createTestPlan } from '../../../test/support/testPlan';
import { selectInsights } from '../../store/selectors/progress';

function findInsight(builder, type) {
  return selectInsights(builder.state).find((insight) => insight.type === type);
}

function createPlanWithDebts(...debts) {
  const builder = createTestPlan({ today: '2027-03-01' });
  for (const debt of debts) builder.addDebt(debt);
  return builder;
}

test('totals the month’s interest and names the debt that costs the most', () => {
  const builder = createPlanWithDebts(
    { id: 'card', balance: 1000_00, aprMilliPercent: 24_000 },
    { id: 'loan', balance: 10_000_00, aprMilliPercent: 6000 },
  );

  expect(findInsight(builder, 'interestCost')).toMatchObject({
    amount: 70_00,
    interest: 50_00,
    target: { id: 'loan' },
  });
});

describe('low minimum', () => {
  const debt = { balance: 5000_00, aprMilliPercent: 24_000 };

  test('gives the interest that the minimum leaves unpaid', () => {
    const builder = createPlanWithDebts({ ...debt, minimum: 80_00 });

    expect(findInsight(builder, 'lowMinimum').amount).toBe(20_00);
  });

  test('is absent when the minimum covers the interest', () => {
    const builder = createPlanWithDebts({ ...debt, minimum: 100_00 });

    expect(findInsight(builder, 'lowMinimum')).toBeUndefined();
  });
});

test.each([
  ['2027-02', undefined],
  ['2027-03', 1000_00],
  ['2027-05', 333_34],
  ['2027-09', undefined],
])('in March, a promotion on 1,000 through %s suggests a payment of %s', (endMonth, expectedAmount) => {
  const promotion = { aprMilliPercent: 0, endMonth };
  const builder = createPlanWithDebts({ balance: 1000_00, aprMilliPercent: 24_000, promotion });

  expect(findInsight(builder, 'endingPromotion')?.amount).toBe(expectedAmount);
});

test('a promotion’s suggested payment stays the same after it is paid for the month', () => {
  const promotion = { aprMilliPercent: 0, endMonth: '2027-06' };
  const builder = createPlanWithDebts({ id: 'sofa', balance: 1000_00, aprMilliPercent: 24_000, promotion });

  builder.confirmPayment({ targetId: 'sofa' }, { amount: 250_00 });

  expect(findInsight(builder, 'endingPromotion')).toMatchObject({ amount: 250_00, startMonth: '2027-04' });
});

describe('idle minimum', () => {
  const createPlan = () => createPlanWithDebts({ id: 'store', minimum: 60_00 }, { id: 'visa' });

  test('offers the minimum of a paid-off debt to the next one', () => {
    const builder = createPlan();

    builder.updateBalance('store', 0);

    expect(findInsight(builder, 'idleMinimum')).toMatchObject({ amount: 60_00, target: { id: 'visa' } });
  });

  test('deducts recent extra payments', () => {
    const builder = createPlan();
    builder.updateBalance('store', 0);

    builder.confirmPayment({ targetId: 'visa' }, { amount: 45_00 });

    expect(findInsight(builder, 'idleMinimum').amount).toBe(15_00);
  });

  test('is absent when the chosen plan rolls the minimum over', () => {
    const builder = createPlan();
    choosePayoffPlan(builder);

    builder.updateBalance('store', 0);

    expect(findInsight(builder, 'idleMinimum')).toBeUndefined();
  });
});

describe('repeated shortfall', () => {
  /** Rent is 900. Each month has the paychecks of `amountsByDate`, after which its rent is paid in full. */
  function createPlanWithPaychecks(amountsByDate) {
    const builder = createTestPlan({ today: '2027-03-01' });
    builder.addBill({ id: 'rent', amount: 900_00 });
    for (const [date, amounts] of Object.entries(amountsByDate)) {
      builder.setToday(date);
      for (const amount of amounts) builder.recordPaycheck({ amount });
      builder.confirmPayment({ targetId: 'rent', dueMonth: date.slice(0, 7) }, { amount: 900_00 });
    }
    return builder;
  }

  test('averages the shortfalls of one item', () => {
    const builder = createPlanWithPaychecks({ '2027-03-01': [800_00], '2027-04-01': [700_00] });

    expect(findInsight(builder, 'repeatedShortfall')).toMatchObject({ amount: 150_00, monthCount: 2 });
  });

  test('does not count a month that a second paycheck covered in time', () => {
    const builder = createPlanWithPaychecks({ '2027-03-01': [800_00], '2027-04-01': [700_00, 500_00] });

    expect(findInsight(builder, 'repeatedShortfall')).toBeUndefined();
  });

  test('counts a shortfall by its due month, however early its paycheck', () => {
    const builder = createTestPlan({ today: '2027-01-25' });
    builder.addBill({ id: 'rent', amount: 900_00, dueDay: 20 });
    builder.recordPaycheck({ amount: 1700_00, nextPaydayOverride: '2027-04-25' });

    builder.setToday('2027-08-25');

    // March lacks 100 and April 900.
    expect(findInsight(builder, 'repeatedShortfall')).toMatchObject({ amount: 500_00, monthCount: 2 });
  });

  test('does not count a shortfall from more than six months ago', () => {
    const builder = createPlanWithPaychecks({ '2027-03-01': [800_00], '2027-04-01': [700_00] });

    builder.setToday('2027-09-25');

    expect(findInsight(builder, 'repeatedShortfall')).toBeUndefined();
  });
});
