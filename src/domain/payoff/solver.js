import { sumBy } from '../arrays';
import { addMonths, countMonthsBetween } from '../dates';
import { forecastPayoff } from '../forecast';

/**
 * Returns the smallest `extraMonthly`, in minor units, with which `input` is paid off by `targetMonth`, or
 * `null` when `targetMonth` is before `input.startMonth`. `input` is that of `forecastPayoff`, with the
 * strategy 'avalanche' or 'snowball'.
 */
export function findRequiredExtra(input, targetMonth) {
  const maxMonthCount = countMonthsBetween(input.startMonth, targetMonth) + 1;
  if (maxMonthCount < 1) return null;

  let lowerBound = 0;
  // One month's interest is less than the balance, so this amount pays everything in the first month.
  let upperBound = 2 * sumBy(input.debts, 'balance');

  while (lowerBound < upperBound) {
    const extraMonthly = Math.floor((lowerBound + upperBound) / 2);
    const { outcome } = forecastPayoff({ ...input, extraMonthly }, { maxMonthCount });
    if (outcome === 'paidOff') upperBound = extraMonthly;
    else lowerBound = extraMonthly + 1;
  }
  return upperBound;
}

/** Returns the extra that pays `input` off within `monthCount` months, rounded up to a multiple of `unit`. */
export function findRoundedExtra(input, { monthCount, unit }) {
  const requiredExtra = findRequiredExtra(input, addMonths(input.startMonth, monthCount - 1));
  return Math.ceil(requiredExtra / unit) * unit;
}
