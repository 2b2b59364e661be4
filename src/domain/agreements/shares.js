import { MILLI_PERCENT_SCALE, parseApr } from '../percent';

/** Shares are whole percentages. */
export const TOTAL_SHARE = 100;
export const EVEN_SHARE = 50;

const MONTHS_PER_YEAR = 12;
const PAYDAYS_PER_YEAR = { weekly: 52, biweekly: 26, semimonthly: 24, monthly: 12 };

/** Returns the `shares` of an agreement that gives `firstShare` to the first of two `members`. */
export function buildShares([firstMember, secondMember], firstShare) {
  return { [firstMember.id]: firstShare, [secondMember.id]: TOTAL_SHARE - firstShare };
}

/** Returns the average monthly pay of `paySchedule` in minor units, or `null` without an expected amount. */
export function estimateMonthlyIncome(paySchedule) {
  if (!paySchedule?.expectedAmount) return null;
  return Math.round((paySchedule.expectedAmount * PAYDAYS_PER_YEAR[paySchedule.frequency]) / MONTHS_PER_YEAR);
}

/** Returns the share of `firstIncome` in the two incomes, or `null` if one is `null` or both are 0. */
export function calculateIncomeShare(firstIncome, secondIncome) {
  if (firstIncome === null || secondIncome === null) return null;
  const totalIncome = firstIncome + secondIncome;
  return totalIncome === 0 ? null : Math.round((firstIncome * TOTAL_SHARE) / totalIncome);
}

/** Parses a typed or pasted share, such as "60" or "60 %". Returns `null` unless it is whole and 0 to 100. */
export function parseShare(text) {
  const share = parseApr(text).aprMilliPercent / MILLI_PERCENT_SCALE;
  return Number.isInteger(share) ? share : null;
}

/** Splits `amount` between two members. An odd minor unit goes to the first. */
export function splitAmount(amount, firstShare) {
  const firstAmount = Math.round((amount * firstShare) / TOTAL_SHARE);
  return [firstAmount, amount - firstAmount];
}
