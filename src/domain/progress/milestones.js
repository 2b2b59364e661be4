import { addMonths } from '../dates';

const MILESTONE_PERCENTS = [10, 25, 50, 75, 100];

function listMilestoneAmounts({ highestBalance, paidOffAmount }) {
  return MILESTONE_PERCENTS.map((percent) => {
    const amount = Math.ceil((highestBalance * percent) / 100);
    return { percent, amount, remainingAmount: Math.max(0, amount - paidOffAmount) };
  });
}

// The month since which the total has stayed at or below `threshold`. Index 0 is the opening total.
function findReachedMonth({ startMonth, amounts }, threshold) {
  const lastIndexAbove = amounts.findLastIndex((amount) => amount > threshold);
  return addMonths(startMonth, Math.max(1, lastIndexAbove + 1));
}

/**
 * Lists `{ percent, amount, remainingAmount, reachedMonth }` for each share of the debt to pay off.
 * `reachedMonth` is `null` until `amount` is paid off. `totals` is the result of `calculateDebtTotals`, and
 * `history` that of `buildBalanceHistory`.
 */
export function listMilestones(totals, history) {
  return listMilestoneAmounts(totals).map((milestone) => ({
    ...milestone,
    reachedMonth:
      milestone.remainingAmount > 0
        ? null
        : findReachedMonth(history, totals.highestBalance - milestone.amount),
  }));
}

/** Returns `{ percent, amount, remainingAmount }` of the first milestone that is not reached, or `null`. */
export function findNextMilestone(totals) {
  return listMilestoneAmounts(totals).find((milestone) => milestone.remainingAmount > 0) ?? null;
}
