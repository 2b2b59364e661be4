import fc from 'fast-check';

import { createTestPlan } from '../../../test/support/testPlan';
import {
  selectCommitment,
  selectOpenCommitments,
  selectOpenTotal,
  selectUnfundedObligations,
} from '../../store/selectors/commitments';
import { selectPaychecks, selectPaycheckSummary } from '../../store/selectors/paychecks';
import { sumBy } from '../arrays';
import { addDays, getMonth, listMonths } from '../dates';
import { getDueDate } from '../dueDates';
import { PAY_FREQUENCIES } from '../paySchedule';
import { allocateRescueCoverage, summarizeRescue } from './rescue';

const START_DATE = '2027-01-20';

const essentialArbitrary = fc.record({
  isDebt: fc.boolean(),
  amount: fc.integer({ min: 1, max: 1500_00 }),
  dueDay: fc.integer({ min: 1, max: 31 }),
});
const scheduleArbitrary = fc.record({
  frequency: fc.constantFrom(...PAY_FREQUENCIES),
  anchorDate: fc.nat(13).map((dayCount) => addDays(START_DATE, dayCount)),
  daysOfMonth: fc.constantFrom([1], [31], [15, 31]),
  weekendAdjustment: fc.constantFrom(null, 'previousFriday'),
  expectedAmount: fc.integer({ min: 1, max: 3000_00 }),
});
const paycheckArbitrary = fc.record({
  // At most 28 days, since only the latest of several unplanned past obligations is raised.
  elapsedDayCount: fc.nat(28),
  earnerId: fc.constantFrom('alex', 'sam'),
  amount: fc.integer({ min: 1, max: 3000_00 }),
  outcomes: fc.array(fc.constantFrom('paid', 'partial', 'skipped', 'open'), { minLength: 1, maxLength: 4 }),
});
const scenarioArbitrary = fc.record({
  essentials: fc.array(essentialArbitrary, { minLength: 1, maxLength: 5 }),
  schedules: fc.record({
    alex: fc.option(scheduleArbitrary),
    sam: fc.option(scheduleArbitrary, { freq: 2 }),
  }),
  paychecks: fc.array(paycheckArbitrary, { minLength: 1, maxLength: 8 }),
});

function createHousehold({ essentials, schedules }) {
  const builder = createTestPlan({ today: START_DATE });
  for (const [memberId, schedule] of Object.entries(schedules)) builder.setPaySchedule(memberId, schedule);
  for (const { isDebt, amount, dueDay } of essentials) {
    if (isDebt) builder.addDebt({ balance: 1_000_000_00, minimum: amount, dueDay });
    else builder.addBill({ amount, dueDay });
  }
  return builder;
}

function applyOutcomes(builder, outcomes) {
  selectOpenCommitments(builder.state).forEach(({ assignmentId, openAmount }, index) => {
    const outcome = outcomes[index % outcomes.length];
    if (outcome === 'paid') builder.confirmPayment({ assignmentId });
    if (outcome === 'partial')
      builder.confirmPayment({ assignmentId }, { amount: Math.ceil(openAmount / 2) });
    if (outcome === 'skipped') builder.skipCommitment({ assignmentId });
  });
}

/** Calls `assertInvariant(builder, plan)` after each saved paycheck of each generated scenario. */
function assertAfterEveryPaycheck(assertInvariant) {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    const builder = createHousehold(scenario);
    for (const { elapsedDayCount, outcomes, earnerId, amount } of scenario.paychecks) {
      builder.setToday(addDays(builder.state.today, elapsedDayCount));
      const values = { earnerId, amount, date: builder.state.today };
      const plan = builder.openPlanner(values);
      builder.recordPaycheck(values);
      applyOutcomes(builder, outcomes);
      assertInvariant(builder, plan);
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 60 });
}

function listSummaries({ state }) {
  return selectPaychecks(state).map(({ id }) => selectPaycheckSummary(state, id));
}

// Enumerates obligations from the calendar, independently of `listObligations`.
function listCalendarObligations({ state }, beforeDate) {
  const essentials = [...state.records.debts, ...state.records.buckets.filter((bucket) => bucket.essential)];
  return essentials.flatMap(({ id, dueDay }) =>
    listMonths(getMonth(START_DATE), getMonth(beforeDate))
      .filter((month) => getDueDate(month, dueDay) >= START_DATE && getDueDate(month, dueDay) < beforeDate)
      .map((dueMonth) => selectCommitment(state, { targetId: id, dueMonth })),
  );
}

test('every saved plan sums to its paycheck', () => {
  assertAfterEveryPaycheck((builder) => {
    for (const { lines, amount } of listSummaries(builder)) expect(sumBy(lines, 'planned')).toBe(amount);
  });
});

test('coverage plus shortfall equals the Essentials', () => {
  assertAfterEveryPaycheck((builder, plan) => {
    const amounts = allocateRescueCoverage(plan, plan.protectedLines, plan.amount);
    const { coveredAmount, shortfall } = summarizeRescue(plan, plan.protectedLines, amounts);

    expect(coveredAmount + shortfall).toBe(plan.essentialsTotal);
    expect(shortfall).toBe(Math.max(0, plan.essentialsTotal - plan.amount));
  });
});

test('no obligation is protected beyond its amount', () => {
  assertAfterEveryPaycheck((builder, plan) => {
    for (const { lines, amount } of listCalendarObligations(builder, addDays(plan.date, 70))) {
      const assignedAmount = sumBy(lines, 'planned') + sumBy(lines, 'releasedAmount');
      expect(assignedAmount - sumBy(lines, 'skippedAmount')).toBeLessThanOrEqual(amount);
    }
  });
});

test('every obligation due before the next payday is funded or reported as a shortfall', () => {
  assertAfterEveryPaycheck((builder, plan) => {
    const unfundedObligations = selectUnfundedObligations(builder.state);
    for (const { id, amount, fundedAmount } of listCalendarObligations(
      builder,
      plan.nextPayday ?? plan.date,
    )) {
      const shortfall = unfundedObligations.find((obligation) => obligation.id === id)?.shortfall ?? 0;
      expect(fundedAmount + shortfall).toBe(amount);
    }
  });
});

test('the open commitments sum to the open lines of all paychecks', () => {
  assertAfterEveryPaycheck((builder) => {
    expect(selectOpenTotal(builder.state)).toBe(sumBy(listSummaries(builder), 'openAmount'));
  });
});

test('every saved paycheck reopens with its saved amounts', () => {
  assertAfterEveryPaycheck((builder) => {
    for (const { id, amount, assignmentIds } of selectPaychecks(builder.state)) {
      const { lines } = builder.openPlanner({ paycheckId: id });
      const savedLines = lines.filter((line) => assignmentIds.includes(`${id}-${line.key}`));
      expect(sumBy(savedLines, 'defaultAmount')).toBe(amount);
    }
  });
});
