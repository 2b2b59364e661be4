import { compareStrings } from '../arrays';
import { countDaysBetween } from '../dates';

const RECENT_PAYOFF_DAYS = 7;

/** Returns the debt summary that was paid off last, if that was within 7 days of `today`, or `null`. */
export function findRecentPayoff(debts, today) {
  const recentPayoffs = debts
    .filter((debt) => debt.isPaidOff && debt.paidOffAmount > 0)
    .filter((debt) => countDaysBetween(debt.asOfDate, today) <= RECENT_PAYOFF_DAYS)
    .sort((left, right) => compareStrings(left.asOfDate, right.asOfDate));
  return recentPayoffs.at(-1) ?? null;
}
