import { sumBy } from '../arrays';
import { forecastPayoff } from '../forecast';

/** A schedule that does not pay off lists only this many years. */
export const UNPAID_SCHEDULE_YEAR_COUNT = 5;

/**
 * Returns `{ forecast, months }` for an `input` of `forecastPayoff`. A month is `{ month, payment, interest,
 * balance, lines }`, with a line `{ debt, payment, balance }` for each debt that it pays.
 */
export function buildPayoffSchedule(input) {
  const months = [];

  function recordMonth(month, accounts) {
    const lines = accounts.map(({ debt, payment, balance }) => ({ debt, payment, balance }));
    const payment = sumBy(accounts, 'payment');
    const balance = sumBy(accounts, 'balance');
    const interest = balance + payment - sumBy(accounts, 'openingBalance');
    months.push({ month, payment, interest, balance, lines });
  }

  const forecast = forecastPayoff(input, { onMonthEnd: recordMonth });
  return { forecast, months: months.slice(0, forecast.monthCount ?? UNPAID_SCHEDULE_YEAR_COUNT * 12) };
}
