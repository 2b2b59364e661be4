import { indexById, sumBy } from '../arrays';
import { countMonthsBetween, getMonth } from '../dates';
import { listInterestCosts } from '../interest';

// A longer projection would leave little of the chart to the months that have passed.
const PROJECTED_MONTH_COUNT = 6;

// The baseline says nothing about a debt that it lacks, or about a balance that was deleted unpaid.
function hasSameDebts(payoffPlan, debts) {
  const plannedDebtsById = indexById(payoffPlan.debts);
  return debts
    .filter((debt) => debt.balance > 0)
    .every((debt) => plannedDebtsById.has(debt.id) === !debt.archived);
}

// A month's payments fall on any of its days, so every total between its opening and closing one is on track.
function getExpectedRange(payoffPlan, { balances }, elapsedMonthCount) {
  const getBalance = (index) => balances[Math.max(0, index)] ?? 0;
  const bounds = [getBalance(elapsedMonthCount - 1), getBalance(elapsedMonthCount)];
  // The planner offers the plan's payments in the month of choosing too, a month before the baseline's first.
  const monthlyBudget = sumBy(payoffPlan.debts, 'minimum') + payoffPlan.extraMonthly;
  return { minBalance: Math.min(...bounds) - monthlyBudget, maxBalance: Math.max(...bounds) };
}

/**
 * Compares today's total with `baseline`, the forecast of the day on which `payoffPlan` was chosen. `debts`
 * are summaries, archived ones included. Returns `{ status, amount }`, where `status` is:
 * - 'ahead' or 'behind', by `amount`, or 'onTrack'.
 * - 'outdated' once a debt has been added or deleted.
 */
export function getPlanStanding({ payoffPlan, baseline, debts, today }) {
  if (!hasSameDebts(payoffPlan, debts)) return { status: 'outdated', amount: 0 };

  const month = getMonth(today);
  const openDebts = debts.filter((debt) => !debt.archived && debt.balance > 0);
  // The baseline includes interest, which a balance gains only with the next lender figure.
  const total = sumBy(openDebts, 'balance') + sumBy(openDebts, 'estimatedInterest');
  const elapsedMonthCount = countMonthsBetween(getMonth(payoffPlan.chosenOn), month);
  const { minBalance, maxBalance } = getExpectedRange(payoffPlan, baseline, elapsedMonthCount);
  // Interest can post before the month's payments.
  const tolerance = sumBy(listInterestCosts(openDebts, month), 'interest');

  if (total < minBalance) return { status: 'ahead', amount: minBalance - total };
  if (total > maxBalance + tolerance) return { status: 'behind', amount: total - maxBalance };
  return { status: 'onTrack', amount: 0 };
}

/** Returns `{ startMonth, amounts }`: the totals of `baseline` from `chosenOn` to six months after `today`. */
export function getPlannedBalances({ chosenOn }, baseline, today) {
  const startMonth = getMonth(chosenOn);
  const elapsedMonthCount = Math.max(0, countMonthsBetween(startMonth, getMonth(today)));
  return { startMonth, amounts: baseline.balances.slice(0, elapsedMonthCount + PROJECTED_MONTH_COUNT + 1) };
}
