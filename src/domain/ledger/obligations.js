// An obligation is one debt minimum or Essential bill in one month. commitments.js documents its shape.

import { compareStrings, groupBy } from '../arrays';
import { addDays, addMonths, getLaterDate, getMonth, listMonths } from '../dates';
import { getDueDate } from '../dueDates';
import { getObligation } from './commitments';
import { getActivationDate, getMonthlyAmount, getTargetType, isEssentialTarget } from './targets';

/** The span of the Upcoming list and of the set-aside suggestion. */
export const LOOKAHEAD_DAYS = 35;

export const DUE_SOON_DAYS = 7;
const TARGET_TYPE_PRIORITY = { debt: 0, bucket: 1 };

/** Orders obligations by due date, then debt before bill, then name, identically in every locale. */
export function compareByPriority(left, right) {
  return (
    compareStrings(left.dueDate, right.dueDate) ||
    TARGET_TYPE_PRIORITY[left.targetType] - TARGET_TYPE_PRIORITY[right.targetType] ||
    compareStrings(left.name.toLowerCase(), right.name.toLowerCase()) ||
    compareStrings(left.targetId, right.targetId)
  );
}

function getFirstDueMonth(target, date) {
  const month = getMonth(date);
  return getDueDate(month, target.dueDay) >= date ? month : addMonths(month, 1);
}

// Starts one month early, because only the latest of the past obligations is raised without a plan.
function listScheduledMonths(target, startDate, endDate) {
  const firstDate = getActivationDate(target);
  const latestPastMonth = addMonths(getFirstDueMonth(target, startDate), -1);
  return listMonths(latestPastMonth, getMonth(endDate)).filter((month) => {
    const dueDate = getDueDate(month, target.dueDay);
    return dueDate >= firstDate && dueDate <= endDate;
  });
}

// Near payoff, a debt's later obligations get only what its earlier unpaid ones leave of the balance.
function listTargetObligations(ledger, target, dueMonths) {
  const obligations = [];
  let payoffAmount = getTargetType(target) === 'debt' ? target.balance + target.estimatedInterest : Infinity;

  for (const dueMonth of dueMonths) {
    const defaultAmount = Math.min(getMonthlyAmount(target), payoffAmount);
    const obligation = getObligation(ledger, target, dueMonth, defaultAmount);
    if (obligation.amount > 0 || obligation.isNotDue) obligations.push(obligation);
    payoffAmount = Math.max(0, payoffAmount - obligation.unpaidAmount);
  }
  return obligations;
}

/**
 * Lists, by priority, the obligations due from `startDate` through `endDate`, each Essential's latest one
 * before `startDate`, and every planned one that is still unpaid. Paid ones in that span are included.
 */
export function listObligations(ledger, startDate, endDate) {
  const unpaidObligations = ledger.unsettledCommitments.filter((commitment) => commitment.unpaidAmount > 0);
  const unpaidByTargetId = groupBy(unpaidObligations, (obligation) => obligation.targetId);

  return ledger.targets
    .filter(isEssentialTarget)
    .flatMap((target) => {
      const plannedMonths = (unpaidByTargetId.get(target.id) ?? []).map(({ dueMonth }) => dueMonth);
      const dueMonths = new Set([...plannedMonths, ...listScheduledMonths(target, startDate, endDate)]);
      return listTargetObligations(ledger, target, [...dueMonths].sort());
    })
    .sort(compareByPriority);
}

/**
 * Whether `obligation` is due before `nextPayday`. When that is `null`, whether it is due no later than its
 * target's first obligation on or after `date`.
 */
export function isDueInPayPeriod({ target, dueDate, dueMonth }, date, nextPayday) {
  if (nextPayday) return dueDate < nextPayday;
  return dueMonth <= getFirstDueMonth(target, getLaterDate(date, getActivationDate(target)));
}

/** Filters `obligations` to the shortfalls and to those that lack funding before `nextPayday`. */
export function listUnfundedObligations(obligations, today, nextPayday) {
  return obligations.filter(
    (obligation) =>
      obligation.shortfall > 0 ||
      (obligation.unfundedAmount > 0 && isDueInPayPeriod(obligation, today, nextPayday)),
  );
}

/** Returns the first unpaid debt obligation due from `today` through the next 7 days, or `null`. */
export function findNextDebtDue(obligations, today) {
  const endDate = addDays(today, DUE_SOON_DAYS);
  const isUnpaidDebtInRange = ({ targetType, unpaidAmount, dueDate }) =>
    targetType === 'debt' && unpaidAmount > 0 && dueDate >= today && dueDate <= endDate;
  return obligations.find(isUnpaidDebtInRange) ?? null;
}

/** Lists what a payment to `targetId` can serve: its past-due obligations, then its next unpaid one. */
export function listPayableObligations(obligations, targetId) {
  const unpaidObligations = obligations.filter(
    (obligation) => obligation.targetId === targetId && obligation.unpaidAmount > 0,
  );
  const pastDueCount = unpaidObligations.filter((obligation) => obligation.isPastDue).length;
  return unpaidObligations.slice(0, pastDueCount + 1);
}
