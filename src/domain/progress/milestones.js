import { addMonths } from '../dates';

const MILESTONE_PERCENTS = [10, 25, 50, 75, 100];

function listUndatedMilestones({ highestBalance, paidOffAmount, openDebtCount }) {
  return MILESTONE_PERCENTS.map((percent) => {
    const amount = Math.ceil((highestBalance * percent) / 100);
    const remainingAmount = Math.max(0, amount - paidOffAmount);
    // Payments can reach 0 with interest left, so only lender balances of 0 reach the last milestone.
    const isReached = percent === 100 ? openDebtCount === 0 : remainingAmount === 0;
    return { percent, amount, remainingAmount, progressRatio: 1 - remainingAmount / amount, isReached };
  });
}

// The month since which the total has stayed at or below `threshold`. Index 0 is the opening total.
function findReachedMonth({ startMonth, amounts }, threshold) {
  const lastIndexAbove = amounts.findLastIndex((amount) => amount > threshold);
  return addMonths(startMonth, Math.max(1, lastIndexAbove + 1));
}

/**
 * Lists `{ percent, amount, remainingAmount, progressRatio, isReached, reachedMonth }` for each share of the
 * debt to pay off. `totals` is the result of `calculateDebtTotals`, and `history` that of `buildBalanceHistory`.
 */
export function listMilestones(totals, history) {
  return listUndatedMilestones(totals).map((milestone) => {
    const threshold = totals.highestBalance - milestone.amount;
    return { ...milestone, reachedMonth: milestone.isReached ? findReachedMonth(history, threshold) : null };
  });
}

/** Returns the first milestone that is not reached, without `reachedMonth`, or `null`. */
export function findNextMilestone(totals) {
  return listUndatedMilestones(totals).find((milestone) => !milestone.isReached) ?? null;
}
