import { simulatePaydays } from '../../../dev/seed/simulatePaydays';
import payCycle from '../../../test/cases/pay-cycle.json';
import { createTestPlan } from '../../../test/support/testPlan';
import { allocateRescueCoverage, summarizeRescue } from './rescue';
import { suggestSetAside } from './setAside';

function describePlan(plan) {
  const rescueAmounts = allocateRescueCoverage(plan, plan.protectedLines, plan.amount);
  return {
    nextPayday: plan.nextPayday,
    protectedLines: plan.protectedLines.map(({ targetId, dueDate, requiredAmount }) => ({
      targetId,
      dueDate,
      amount: requiredAmount,
    })),
    suggestedSetAside: suggestSetAside(plan, { paycheckAmount: plan.amount, amounts: {} })?.amount ?? 0,
    shortfall: summarizeRescue(plan, plan.protectedLines, rescueAmounts).shortfall,
  };
}

function simulatePayCycle() {
  const builder = createTestPlan({
    today: payCycle.createdOn,
    memberIds: Object.keys(payCycle.paySchedules),
  });
  for (const [memberId, schedule] of Object.entries(payCycle.paySchedules)) {
    builder.setPaySchedule(memberId, schedule);
  }
  for (const { id, targetType, amount, dueDay } of payCycle.essentials) {
    if (targetType === 'debt') builder.addDebt({ id, name: id, minimum: amount, dueDay });
    else builder.addBill({ id, name: id, amount, dueDay });
  }

  const plans = [];
  simulatePaydays(builder, {
    endDate: payCycle.paychecks.at(-1).date,
    getPaycheckValues: ({ earnerId, date }) => {
      plans.push(builder.openPlanner({ earnerId, date }));
      return {};
    },
  });
  return plans;
}

const plans = simulatePayCycle();
const cases = payCycle.paychecks.map((paycheck, index) => ({ ...paycheck, plan: plans[index] }));

test.each(cases)('plans the paycheck of $earnerId on $date', ({ plan, date, earnerId, amount, expected }) => {
  expect(plan).toMatchObject({ date, earnerId, amount });
  expect(describePlan(plan)).toEqual(expected);
});
