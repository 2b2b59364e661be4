import { choosePayoffPlan } from '../../../test/support/choosePayoffPlan';
import { createTestPlan } from '../../../test/support/testPlan';
import { selectBalanceHistory, selectMilestones, selectNextMilestone, selectPlanStanding } from './progress';

const ARCHIVE_VISA = [{ collection: 'debts', recordId: 'visa', fields: { archived: true } }];

function createPlan(debtValues) {
  const builder = createTestPlan({ today: '2027-01-10' });
  builder.addDebt({ id: 'visa', balance: 1000_00, minimum: 100_00, ...debtValues });
  return builder;
}

function payOn(builder, date, amount) {
  builder.setToday(date);
  builder.confirmPayment({ targetId: 'visa' }, { amount });
}

describe('balance history', () => {
  test('has the opening total and then each month’s closing total', () => {
    const builder = createPlan();

    payOn(builder, '2027-01-20', 100_00);
    payOn(builder, '2027-03-05', 250_00);

    expect(selectBalanceHistory(builder.state)).toEqual({
      startMonth: '2026-12',
      amounts: [1000_00, 900_00, 900_00, 650_00],
    });
  });

  test('counts a debt that was entered later from the start', () => {
    const builder = createPlan();
    builder.setToday('2027-02-01');

    builder.addDebt({ balance: 500_00 });

    expect(selectBalanceHistory(builder.state).amounts).toEqual([1500_00, 1500_00, 1500_00]);
  });

  test('ignores a payment that the first lender balance already includes', () => {
    const builder = createPlan();

    builder.confirmPayment({ targetId: 'visa' }, { amount: 100_00, date: '2026-12-20' });

    expect(selectBalanceHistory(builder.state).amounts).toEqual([1000_00, 1000_00]);
  });

  test('leaves out a deleted debt', () => {
    const builder = createPlan();
    builder.addDebt({ balance: 500_00 });

    builder.applyChanges(ARCHIVE_VISA);

    expect(selectBalanceHistory(builder.state).amounts).toEqual([500_00, 500_00]);
  });
});

describe('milestones', () => {
  test('dates each reached milestone', () => {
    const builder = createPlan();

    payOn(builder, '2027-01-20', 100_00);
    payOn(builder, '2027-03-05', 150_00);

    const months = selectMilestones(builder.state).map((milestone) => milestone.reachedMonth);
    expect(months).toEqual(['2027-01', '2027-03', null, null, null]);
  });

  test('withholds the last milestone until the lender confirms the zero', () => {
    const builder = createPlan();

    payOn(builder, '2027-01-20', 1000_00);

    expect(selectNextMilestone(builder.state)).toMatchObject({ percent: 100, remainingAmount: 0 });
  });

  test('reopens a milestone when the balance rises again', () => {
    const builder = createPlan();
    payOn(builder, '2027-01-20', 100_00);

    builder.updateBalance('visa', 920_00);

    expect(selectNextMilestone(builder.state)).toMatchObject({ percent: 10, remainingAmount: 20_00 });
  });
});

describe('plan standing', () => {
  // The plan expects 900 at the start of March and 800 at its end, or 700 with a payment in January.
  test.each([
    [350_00, { status: 'ahead', amount: 50_00 }],
    [300_00, { status: 'onTrack', amount: 0 }],
    [100_00, { status: 'onTrack', amount: 0 }],
    [60_00, { status: 'behind', amount: 40_00 }],
  ])('after payments of %i is %j', (paidAmount, expectedStanding) => {
    const builder = createPlan();
    choosePayoffPlan(builder);

    payOn(builder, '2027-03-10', paidAmount);

    expect(selectPlanStanding(builder.state)).toEqual(expectedStanding);
  });

  test('is not ahead merely because the balance lacks its interest', () => {
    const builder = createPlan({ aprMilliPercent: 24_000 });
    choosePayoffPlan(builder);

    payOn(builder, '2027-02-15', 100_00);

    expect(selectPlanStanding(builder.state).status).toBe('onTrack');
  });

  test('is behind by the whole balance after the planned debt-free month', () => {
    const builder = createPlan();
    choosePayoffPlan(builder);

    payOn(builder, '2028-06-01', 900_00);

    expect(selectPlanStanding(builder.state)).toEqual({ status: 'behind', amount: 100_00 });
  });

  test.each([
    ['added', (builder) => builder.addDebt()],
    ['deleted unpaid', (builder) => builder.applyChanges(ARCHIVE_VISA)],
  ])('is outdated once a debt is %s', (description, changeDebts) => {
    const builder = createPlan();
    choosePayoffPlan(builder);

    changeDebts(builder);

    expect(selectPlanStanding(builder.state).status).toBe('outdated');
  });
});
