import { createTestPlan } from '../../../test/support/testPlan';

function createPlanWithRecurring({ interval, startDate, isPro = true }) {
  const builder = createTestPlan({ today: '2027-01-01', isPro });
  builder.addBucket({ id: 'gym', recurring: { interval, startDate, amount: 40_00 } });
  return builder;
}

function listPrefilledDates(builder, date, nextPaydayOverride) {
  const { flexibleLines } = builder.openPlanner({ date, nextPaydayOverride });
  return flexibleLines.filter((line) => line.kind === 'recurring').map((line) => line.occurrenceDate);
}

test('replaces the empty line of a bucket with its recurring amount', () => {
  const builder = createPlanWithRecurring({ interval: 'monthly', startDate: '2027-01-10' });

  const lines = builder.openPlanner().flexibleLines.filter((line) => line.targetId === 'gym');

  expect(lines).toMatchObject([{ kind: 'recurring', occurrenceDate: '2027-01-10', defaultAmount: 40_00 }]);
});

test('prefills each biweekly occurrence before the next payday', () => {
  const builder = createPlanWithRecurring({ interval: 'biweekly', startDate: '2027-01-04' });

  expect(listPrefilledDates(builder, '2027-01-01', '2027-02-01')).toEqual(['2027-01-04', '2027-01-18']);
});

test('prefills only the latest past occurrence, on the last day of a shorter month', () => {
  const builder = createPlanWithRecurring({ interval: 'monthly', startDate: '2027-01-31' });

  expect(listPrefilledDates(builder, '2027-03-05', '2027-03-19')).toEqual(['2027-02-28']);
});

test.each([40_00, 0])('does not prefill an occurrence again after it was planned at %i', (plannedAmount) => {
  const builder = createPlanWithRecurring({ interval: 'monthly', startDate: '2027-01-10' });

  builder.recordPaycheck({ amount: 500_00, extraAmounts: { gym: plannedAmount }, restTargetId: 'groceries' });

  expect(listPrefilledDates(builder, '2027-01-08', '2027-01-22')).toEqual([]);
});

test('prefills nothing without Pro', () => {
  const builder = createPlanWithRecurring({ interval: 'monthly', startDate: '2027-01-10', isPro: false });

  expect(listPrefilledDates(builder, '2027-01-01', '2027-01-15')).toEqual([]);
});
