import { compareStrings } from '../arrays';
import { forecastPayoff } from '../forecast';
import { rankDebts } from './simulation';

export function haveSameBalances(left, right) {
  return left.balances.every((balance, index) => balance === right.balances[index]);
}

/**
 * Runs `input` of `forecastPayoff` under every strategy. Returns `forecasts` by strategy, and `areIdentical`:
 * whether avalanche and snowball have the same totals in every month and pay off each debt in the same month.
 * `minimumsOnly` depends on neither the extra nor the lump sums, so a caller can pass an earlier result.
 */
export function compareStrategies(
  input,
  minimumsOnly = forecastPayoff({ ...input, strategy: 'minimumsOnly' }),
) {
  const avalanche = forecastPayoff({ ...input, strategy: 'avalanche' });
  const snowball = forecastPayoff({ ...input, strategy: 'snowball' });

  const areIdentical =
    haveSameBalances(avalanche, snowball) &&
    input.debts.every(({ id }) => avalanche.payoffMonthByDebtId[id] === snowball.payoffMonthByDebtId[id]);
  return { forecasts: { avalanche, snowball, minimumsOnly }, areIdentical };
}

/** Rounds `amount` to a multiple of `unit` minor units, except where that would hide a small amount. */
export function roundEstimate(amount, unit) {
  return amount < unit ? amount : Math.round(amount / unit) * unit;
}

/**
 * Returns the `{ monthCount, interest }` that `forecast` saves over `baseline`, or `null` unless both pay off.
 * `interest` is the difference of the estimates rounded to `unit`, so that it matches the figures on screen.
 */
export function calculateSavings(forecast, baseline, unit) {
  if (forecast.outcome !== 'paidOff' || baseline.outcome !== 'paidOff') return null;
  return {
    monthCount: baseline.monthCount - forecast.monthCount,
    interest: roundEstimate(baseline.totalInterest, unit) - roundEstimate(forecast.totalInterest, unit),
  };
}

/** Returns the debt that gets the first month's extra under `strategy`. */
export function getFirstTarget({ debts, startMonth }, strategy) {
  return rankDebts(debts, strategy, startMonth)[0];
}

/** Lists `{ debt, month }` in the order of payoff. Debts that `forecast` leaves unpaid are last, with `null`. */
export function listPayoffOrder(debts, forecast) {
  const entries = debts.map((debt) => ({ debt, month: forecast.payoffMonthByDebtId[debt.id] ?? null }));
  const paidEntries = entries.filter(({ month }) => month !== null);
  return [
    ...paidEntries.sort((left, right) => compareStrings(left.month, right.month)),
    ...entries.filter(({ month }) => month === null),
  ];
}
