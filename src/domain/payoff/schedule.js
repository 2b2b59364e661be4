import { sumBy } from '../arrays';
import { forecastPayoff } from '../forecast';

/** A schedule that does not pay off lists only this many years. */
export const UNPAID_SCHEDULE_YEAR_COUNT = 5;

/**
 * Returns `{ forecast, months }` for an `input` of `forecastPayoff`. A month is `{ month, payment, interest,
 * balance, lines }`, with a line `{ debt, payment, interest, balance }` for each debt that it pays.
 */
export function buildPayoffSchedule(input) {
  const months = [];

  function recordMonth(month, accounts) {
    const lines = accounts.map(({ debt, payment, interest, balance }) => ({
      debt,
      payment,
      interest,
      balance,
    }));
    months.push({
      month,
      payment: sumBy(lines, 'payment'),
      interest: sumBy(lines, 'interest'),
      balance: sumBy(lines, 'balance'),
      lines,
    });
  }

  const forecast = forecastPayoff(input, { onMonthEnd: recordMonth });
  return { forecast, months: months.slice(0, forecast.monthCount ?? UNPAID_SCHEDULE_YEAR_COUNT * 12) };
}
