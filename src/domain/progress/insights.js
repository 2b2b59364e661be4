// An insight is `{ id, type, amount, target }` and the fields of its type. `amount` is its figure, and
// `target` the debt or bucket summary that it is about.

import { indexById, sumBy } from '../arrays';
import { addDays, addMonths, countMonthsBetween, getMonth } from '../dates';
import { listInterestCosts } from '../interest';
import { getTargetType } from '../ledger/targets';
import { listTargetEntries } from '../payments/paymentIndex';
import { listFreedMinimums } from '../payoff/payoffPlan';
import { rankDebts } from '../payoff/simulation';
import { findRequiredExtra } from '../payoff/solver';
import { listRepeatedShortfalls } from './repeatedShortfalls';

const PROMOTION_NOTICE_MONTH_COUNT = 6;
const RECENT_EXTRA_DAYS = 31;

function createInsight(type, target, amount, fields) {
  return { id: `${type}-${target.id}`, type, target, amount, ...fields };
}

/** `amount` is the month's interest on all debts, of which `target` charges the most: `interest`. */
function createInterestCost(interestCosts) {
  const [{ debt, interest }] = interestCosts;
  return createInsight('interestCost', debt, sumBy(interestCosts, 'interest'), { interest });
}

/** `amount` is the part of `interest` that the minimum leaves unpaid. */
function listLowMinimums(interestCosts) {
  return interestCosts
    .filter(({ debt, interest }) => debt.minimum < interest)
    .map(({ debt, interest }) => createInsight('lowMinimum', debt, interest - debt.minimum, { interest }));
}

function isPromotionEndingSoon({ promotion, aprMilliPercent }, month) {
  if (!promotion || promotion.aprMilliPercent >= aprMilliPercent) return false;
  const remainingMonthCount = countMonthsBetween(month, promotion.endMonth);
  return remainingMonthCount >= 0 && remainingMonthCount < PROMOTION_NOTICE_MONTH_COUNT;
}

/**
 * `amount` is the payment, in `startMonth` and each later one, that clears the debt within its promotion.
 * `startMonth` is next month once this month's payment is made, unless the promotion ends before then.
 */
function listEndingPromotions({ paymentIndex, today }, debts) {
  const month = getMonth(today);
  const isPaymentOfMonth = (entry) => entry.kind === 'payment' && getMonth(entry.date) === month;

  return debts
    .filter((debt) => isPromotionEndingSoon(debt, month))
    .map((debt) => {
      const { endMonth } = debt.promotion;
      const isMonthPaid = listTargetEntries(paymentIndex, debt.id).some(isPaymentOfMonth);
      const startMonth = isMonthPaid && month < endMonth ? addMonths(month, 1) : month;
      const input = { debts: [{ ...debt, minimum: 0 }], strategy: 'avalanche', startMonth };
      return createInsight('endingPromotion', debt, findRequiredExtra(input, endMonth), { startMonth });
    });
}

function sumRecentExtras({ paymentIndex, today }, debts) {
  const startDate = addDays(today, -RECENT_EXTRA_DAYS);
  const isRecentExtra = (entry) => entry.dueMonth === null && entry.date >= startDate;
  const extras = debts.flatMap((debt) => listTargetEntries(paymentIndex, debt.id).filter(isRecentExtra));
  return sumBy(extras, 'amount');
}

/**
 * `amount` is the part of the minimums of `paidOffDebts` that neither `payoffPlan` nor recent extra payments
 * pass on. `target` is the debt that would get it.
 */
function listIdleMinimums(ledger, { allDebts, openDebts, payoffPlan }) {
  const rolledOverById = indexById(payoffPlan ? listFreedMinimums(payoffPlan, allDebts) : []);
  const paidOffDebts = allDebts.filter(
    (debt) => debt.isPaidOff && debt.highestBalance > 0 && !rolledOverById.has(debt.id),
  );
  if (paidOffDebts.length === 0) return [];

  const monthlyExtra = Math.max(payoffPlan?.extraMonthly ?? 0, sumRecentExtras(ledger, openDebts));
  const idleAmount = sumBy(paidOffDebts, 'minimum') - monthlyExtra;
  if (idleAmount <= 0) return [];

  const [target] = rankDebts(openDebts, payoffPlan?.strategy ?? 'avalanche', getMonth(ledger.today));
  return [createInsight('idleMinimum', target, idleAmount, { paidOffDebts })];
}

/** `amount` is the average shortfall over `monthCount` months. */
function listShortfallInsights(ledger) {
  return listRepeatedShortfalls(ledger).map(({ target, averageShortfall, monthCount }) =>
    createInsight('repeatedShortfall', target, averageShortfall, { monthCount }),
  );
}

/** Lists the insights that apply today, the most urgent type first. `payoffPlan` may be `null`. */
export function listInsights(ledger, payoffPlan) {
  const month = getMonth(ledger.today);
  const allDebts = ledger.targets.filter((target) => getTargetType(target) === 'debt');
  const openDebts = allDebts.filter((debt) => !debt.archived && debt.balance > 0);
  if (openDebts.length === 0) return listShortfallInsights(ledger);

  const interestCosts = listInterestCosts(openDebts, month);
  return [
    ...listLowMinimums(interestCosts),
    ...listEndingPromotions(ledger, openDebts),
    ...listShortfallInsights(ledger),
    ...listIdleMinimums(ledger, { allDebts, openDebts, payoffPlan }),
    createInterestCost(interestCosts),
  ];
}
