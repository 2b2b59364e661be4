import { createTestPlan } from '../../../test/support/testPlan';
import { selectBucketPlan, selectPlannedTotals } from '../../store/selectors/bucketPlan';

/** Alex's biweekly pay of 2027-03-01 assigned 400 to groceries. */
function createPlanAfterPayday() {
  const builder = createTestPlan({ today: '2027-03-01' });
  builder.setPaySchedule('alex', { frequency: 'biweekly', anchorDate: '2027-03-01', expectedAmount: 400_00 });
  builder.recordPaycheck();
  return builder;
}

function recordPaycheckOn(builder, date, values) {
  builder.setToday(date);
  builder.recordPaycheck({ date, ...values });
}

const getPlannedGroceries = (builder) => selectPlannedTotals(builder.state, 'groceries').planned;

test('leaves debt lines out of the total', () => {
  const builder = createTestPlan();
  builder.addDebt({ minimum: 50_00 });

  builder.recordPaycheck({ amount: 400_00 });

  expect(selectBucketPlan(builder.state).plannedTotal).toBe(350_00);
});

test('adds up two paychecks of one date', () => {
  const builder = createTestPlan();

  builder.recordPaycheck({ earnerId: 'alex', amount: 400_00 });
  builder.recordPaycheck({ earnerId: 'sam', amount: 150_00 });

  expect(getPlannedGroceries(builder)).toBe(550_00);
});

test('adds pay that arrives between two paydays', () => {
  const builder = createPlanAfterPayday();

  recordPaycheckOn(builder, '2027-03-08', { earnerId: 'sam', amount: 150_00 });

  expect(getPlannedGroceries(builder)).toBe(550_00);
});

test('starts a new period with the next payday’s paycheck, even when it is early', () => {
  const builder = createPlanAfterPayday();

  recordPaycheckOn(builder, '2027-03-13', { earnerId: 'alex', amount: 420_00 });

  expect(getPlannedGroceries(builder)).toBe(420_00);
});
