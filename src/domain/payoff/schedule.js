import { sumBy } from '../arrays';
import { forecastPayoff } from '../forecast';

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
  return { forecast, months };
}
