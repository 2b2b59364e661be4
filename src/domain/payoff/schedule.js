import { sumBy } from '../arrays';
import { forecastPayoff } from '../forecast';
import { calculateMonthlyInterest } from '../interest';

/** A schedule that does not pay off lists only this many years. */
export const UNPAID_SCHEDULE_YEAR_COUNT = 5;

function createLine({ debt, openingBalance, aprInForce, balance }) {
  const interest = calculateMonthlyInterest(openingBalance, aprInForce);
  return { debt, payment: openingBalance + interest - balance, interest, balance };
}

/**
 * Returns `{ forecast, months }` for an `input` of `forecastPayoff`. A month is `{ month, payment, interest,
 * balance, lines }`, with a line `{ debt, payment, interest, balance }` for each debt, largest payment first.
 */
export function buildPayoffSchedule(input) {
  const months = [];

  function recordMonth(month, accounts) {
    const lines = accounts.map(createLine).sort((left, right) => right.payment - left.payment);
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
