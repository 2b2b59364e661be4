import { sumBy } from './arrays';
import { addMonths, countMonthsBetween } from './dates';
import { createAccounts, removePaidAccounts, simulateMonth } from './payoff/simulation';

/** The strategies that a couple can choose. `forecastPayoff` also accepts 'minimumsOnly'. */
export const STRATEGIES = ['avalanche', 'snowball'];

export const HORIZON_MONTH_COUNT = 600;

function sumLumpSumsByMonthIndex(lumpSums, startMonth) {
  const totals = new Map();
  for (const { month, amount } of lumpSums) {
    const monthIndex = countMonthsBetween(startMonth, month);
    totals.set(monthIndex, (totals.get(monthIndex) ?? 0) + amount);
  }
  return totals;
}

/**
 * Simulates paying `debts` (`{ id, balance, aprMilliPercent, minimum, promotion? }`), with the first payment
 * in `startMonth`. `lumpSums` are `{ month, amount }`. Amounts are in minor units. Returns:
 * - `outcome`: 'paidOff', 'nonAmortizing' (the total did not fall in the last month) or 'exceedsHorizon'.
 * - `monthCount`, `debtFreeMonth`, `totalInterest`: `null` unless the outcome is 'paidOff'.
 * - `payoffMonthByDebtId`: has an entry for each debt that the run pays off.
 * - `balances`: the total before `startMonth`, then the total at the end of each month.
 *
 * `onMonthEnd(month, accounts)` observes the accounts of payoff/simulation.js.
 */
export function forecastPayoff(
  { debts, strategy, extraMonthly = 0, startMonth, lumpSums = [] },
  { maxMonthCount = HORIZON_MONTH_COUNT, onMonthEnd } = {},
) {
  const accounts = createAccounts(debts, startMonth);
  const monthlyBudget = sumBy(accounts, 'minimum') + extraMonthly;
  const lumpSumsByMonthIndex = sumLumpSumsByMonthIndex(lumpSums, startMonth);
  const balances = [sumBy(accounts, 'balance')];
  const payoffMonthByDebtId = {};
  let monthCount = 0;
  let totalInterest = 0;
  let principalPaid = 0;

  while (accounts.length > 0 && monthCount < maxMonthCount) {
    const budget = monthlyBudget + (lumpSumsByMonthIndex.get(monthCount) ?? 0);
    const { interest, payment, mayHavePayoff } = simulateMonth(accounts, strategy, monthCount, budget);
    onMonthEnd?.(addMonths(startMonth, monthCount), accounts);

    if (mayHavePayoff) {
      const month = addMonths(startMonth, monthCount);
      for (const debtId of removePaidAccounts(accounts)) payoffMonthByDebtId[debtId] = month;
    }
    principalPaid = payment - interest;
    totalInterest += interest;
    balances.push(balances[monthCount] - principalPaid);
    monthCount += 1;
  }

  if (accounts.length > 0) {
    // A balance that is never repaid can pass 2^53, where two totals no longer compare exactly.
    const outcome = principalPaid > 0 ? 'exceedsHorizon' : 'nonAmortizing';
    return {
      outcome,
      monthCount: null,
      debtFreeMonth: null,
      totalInterest: null,
      payoffMonthByDebtId,
      balances,
    };
  }
  const debtFreeMonth = addMonths(startMonth, monthCount - 1);
  return { outcome: 'paidOff', monthCount, debtFreeMonth, totalInterest, payoffMonthByDebtId, balances };
}
