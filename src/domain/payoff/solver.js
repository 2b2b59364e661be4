import { sumBy } from '../arrays';
import { addMonths, countMonthsBetween } from '../dates';
import { forecastPayoff, HORIZON_MONTH_COUNT } from '../forecast';

export const SUGGESTED_YEAR_COUNT = 10;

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

/**
 * Returns the `smallestExtra` that pays `input` off at all, and the `suggestedExtra` that does so within
 * SUGGESTED_YEAR_COUNT years. Both are rounded up to a multiple of `unit` minor units.
 */
export function findWorkingExtra(input, unit) {
  function findRoundedExtra(monthCount) {
    const requiredExtra = findRequiredExtra(input, addMonths(input.startMonth, monthCount - 1));
    return Math.ceil(requiredExtra / unit) * unit;
  }
  return {
    smallestExtra: findRoundedExtra(HORIZON_MONTH_COUNT),
    suggestedExtra: findRoundedExtra(SUGGESTED_YEAR_COUNT * 12),
  };
}
