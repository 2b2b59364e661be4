import { createTestPlan } from '../../../test/support/testPlan';
import { selectCommitment } from '../../store/selectors/commitments';
import { buildNotDueChanges } from '../ledger/obligationChanges';
import { checkPlan } from './planAmounts';

const MARCH = { targetId: 'visa', dueMonth: '2027-03' };
const BIWEEKLY = { frequency: 'biweekly', anchorDate: '2027-03-05', expectedAmount: 1650_00 };

function createPlanWithDebt(today = '2027-03-01') {
  const builder = createTestPlan({ today });
  builder.addDebt({ id: 'visa', minimum: 50_00, dueDay: 15 });
  return builder;
}

describe('defaults', () => {
  test('are the user and today, with no amount, for a first paycheck', () => {
    const plan = createTestPlan({ today: '2027-03-01' }).openPlanner();

    expect(plan).toMatchObject({ earnerId: 'alex', date: '2027-03-01', amount: null, nextPayday: null });
  });

  test('come from a payday that is due', () => {
    const builder = createTestPlan({ today: '2027-03-07' });
    builder.setPaySchedule('sam', BIWEEKLY);

    expect(builder.openPlanner()).toMatchObject({ earnerId: 'sam', date: '2027-03-05', amount: 1650_00 });
  });

  test('repeat the latest amount of an earner with irregular pay', () => {
    const builder = createTestPlan();
    builder.recordPaycheck({ amount: 820_00, earnerId: 'alex' });
    builder.recordPaycheck({ amount: 400_00, earnerId: 'sam' });

    expect(builder.openPlanner({ earnerId: 'alex' }).amount).toBe(820_00);
  });

  test('do not expect a payday again when its pay arrives early', () => {
    const builder = createTestPlan();
    builder.setPaySchedule('alex', BIWEEKLY);

    expect(builder.openPlanner({ date: '2027-03-03' }).nextPayday).toBe('2027-03-19');
  });
});

describe('protected lines', () => {
  test.each(['2027-03-01', '2027-03-15', '2027-03-16', '2027-12-31'])(
    'hold a minimum of 50 and leave 950 of 1,000 on %s',
    (today) => {
      const plan = createPlanWithDebt(today).openPlanner();

      expect(plan.protectedLines).toMatchObject([{ requiredAmount: 50_00 }]);
      expect(checkPlan(plan, { paycheckAmount: 1000_00, amounts: {} }).leftToAssign).toBe(950_00);
    },
  );

  test('hold the first obligation of a debt that was added after the date of the paycheck', () => {
    const plan = createPlanWithDebt('2027-03-20').openPlanner({ date: '2027-03-01' });

    expect(plan.protectedLines).toMatchObject([{ dueDate: '2027-04-15' }]);
  });

  test.each([
    ['2027-03-15', []],
    ['2027-03-16', ['2027-03-15']],
    ['2027-05-01', ['2027-03-15', '2027-04-15']],
  ])('before a next payday of %s are due on %j', (nextPaydayOverride, expectedDates) => {
    const plan = createPlanWithDebt().openPlanner({ nextPaydayOverride });

    expect(plan.protectedLines.map((line) => line.dueDate)).toEqual(expectedDates);
  });

  test('omit an obligation that another paycheck funds', () => {
    const builder = createPlanWithDebt();
    builder.recordPaycheck({ amount: 500_00 });

    expect(builder.openPlanner({ earnerId: 'sam' }).protectedLines).toEqual([]);
  });

  test('say how much of an obligation is funded already', () => {
    const builder = createPlanWithDebt();
    builder.confirmPayment(MARCH, { amount: 20_00 });

    expect(builder.openPlanner().protectedLines).toMatchObject([
      { fundedAmount: 20_00, requiredAmount: 30_00 },
    ]);
  });

  test('omit a minimum due on 03-15 and paid on 03-10 from a paycheck on 03-12', () => {
    const builder = createPlanWithDebt();
    builder.setToday('2027-03-10');
    builder.confirmPayment(MARCH);
    builder.setToday('2027-03-12');

    expect(builder.openPlanner().protectedLines).toEqual([]);
  });

  test('omit a bill that is not Essential', () => {
    const builder = createTestPlan();
    builder.addBill({ id: 'streaming', essential: false });

    const plan = builder.openPlanner();

    expect(plan.protectedLines).toEqual([]);
    expect(plan.flexibleLines[0].targetId).toBe('streaming');
  });
});

describe('carrying forward', () => {
  test('leads the next plan with a shortfall', () => {
    const builder = createPlanWithDebt();
    builder.recordPaycheck({ amount: 30_00 });
    builder.setToday('2027-04-01');

    expect(builder.openPlanner().protectedLines).toMatchObject([
      { dueMonth: '2027-03', requiredAmount: 20_00, isCarried: true },
      { dueMonth: '2027-04', requiredAmount: 50_00, isCarried: false },
    ]);
  });

  test('protects a skipped line again, even when it is due after the next payday', () => {
    const builder = createPlanWithDebt();
    builder.recordPaycheck({ amount: 50_00 });
    builder.skipCommitment(MARCH);

    const plan = builder.openPlanner({ date: '2027-03-02', nextPaydayOverride: '2027-03-09' });

    expect(plan.protectedLines).toMatchObject([{ ...MARCH, requiredAmount: 50_00 }]);
  });

  test('credits the payment of a carried remainder to the new line', () => {
    const builder = createPlanWithDebt();
    builder.recordPaycheck({ amount: 50_00 });
    builder.confirmPayment(MARCH, { amount: 30_00 });
    builder.skipCommitment(MARCH);
    const paycheckId = builder.recordPaycheck({ amount: 500_00, earnerId: 'sam' });

    builder.confirmPayment(MARCH);

    expect(builder.findLine(paycheckId, 'visa')).toMatchObject({ actual: 20_00, status: 'confirmed' });
  });

  test('ends with "Not due this month"', () => {
    const builder = createPlanWithDebt();
    builder.recordPaycheck({ amount: 30_00 });

    builder.applyChanges(buildNotDueChanges(selectCommitment(builder.state, MARCH), true));

    expect(builder.openPlanner().protectedLines).toEqual([]);
  });

  test('does not apply to a skipped extra', () => {
    const builder = createTestPlan();
    const paycheckId = builder.recordPaycheck({ amount: 200_00 });

    builder.skipCommitment({ assignmentId: builder.findLine(paycheckId, 'groceries').id });

    expect(builder.openPlanner().lines).toMatchObject([{ targetId: 'groceries', defaultAmount: 0 }]);
  });
});

describe('a recurring amount on the 1st', () => {
  function createPlanWithRecurring() {
    const builder = createTestPlan({ today: '2027-04-01', isPro: true });
    builder.addBucket({ recurring: { interval: 'monthly', startDate: '2027-04-01', amount: 40_00 } });
    return builder;
  }

  const listOccurrenceDates = (plan) => plan.lines.map((line) => line.occurrenceDate).filter(Boolean);

  test('is prefilled on pay that a weekend moves into the previous month', () => {
    const builder = createPlanWithRecurring();
    builder.setPaySchedule('alex', {
      frequency: 'monthly',
      daysOfMonth: [1],
      weekendAdjustment: 'previousFriday',
      expectedAmount: 900_00,
    });
    builder.recordPaycheck();

    expect(listOccurrenceDates(builder.openPlanner({ date: '2027-04-30' }))).toEqual(['2027-05-01']);
  });

  test('is prefilled on the partner’s paycheck of the same day after Debt Rescue cleared it', () => {
    const builder = createPlanWithRecurring();
    builder.addBill({ amount: 900_00 });
    builder.recordPaycheck({ amount: 500_00 });

    expect(listOccurrenceDates(builder.openPlanner({ earnerId: 'sam' }))).toEqual(['2027-04-01']);
  });
});
