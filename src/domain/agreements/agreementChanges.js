import { addMonths, getDayOfMonth, getMonth } from '../dates';
import { getDueDate } from '../dueDates';
import { buildFieldChanges, pickChangedFields } from '../recordChanges';

const DEFAULT_REVIEW_MONTH_COUNT = 6;

/** Returns the date `monthCount` months after `today`, or the last day of that month if it is shorter. */
export function getReviewDate(today, monthCount = DEFAULT_REVIEW_MONTH_COUNT) {
  return getDueDate(addMonths(getMonth(today), monthCount), getDayOfMonth(today));
}

/**
 * Proposes terms for a debt, which counts as the proposer's acceptance. `borrowerId` is a uid, or `null` for
 * joint. `shares` maps both uids to whole percentages that total 100. `splitMethod` is 'even', 'income' or
 * 'custom'. `reviewBy` is the last date on which the agreement is not stale.
 */
export function buildProposalChanges(terms, { today, createId }) {
  const { debtId, borrowerId, splitMethod, shares, reviewBy, note = '', isRenewal = false } = terms;
  const fields = { debtId, borrowerId, splitMethod, shares, reviewBy, note, isRenewal, proposedOn: today };
  return buildFieldChanges('agreements', createId(), fields);
}

/** Proposes the terms of `agreement` again with a new review date. */
export function buildRenewalChanges(agreement, { today, createId }) {
  const terms = { ...agreement, reviewBy: getReviewDate(today), note: '', isRenewal: true };
  return buildProposalChanges(terms, { today, createId });
}

/**
 * `decision` is 'accepted' or 'declined' from the partner, or 'withdrawn' from the proposer. An accepted
 * agreement is in force from `date`.
 */
export function buildResponseChanges(agreementId, decision, { today, createId }) {
  return buildFieldChanges('agreementResponses', createId(), { agreementId, decision, date: today });
}

/** Gives `debt` the owner that was agreed. Save it as its own action: `debts` is not a Pro collection. */
export function buildOwnerChanges(debt, { borrowerId }) {
  return buildFieldChanges('debts', debt.id, pickChangedFields(debt, { borrowerId }));
}
