/**
 * An entry is a confirmation of kind 'payment', 'skip' or 'withdrawal' with its revisions applied:
 * `{ id, kind, targetType, targetId, dueMonth, commitmentId, assignmentIds, amount, date, paidBy, note,
 * createdBy, createdAt, isPending }`. `dueMonth` is `null` for an extra. `paidBy` is a uid or `PAID_BY_BOTH`.
 * A skip has `amount` 0, `paidBy` `null` and its reason in `note`. `bucketKind` and `memberIds` are optional.
 *
 * A conflict is `{ id, type, counted, other }`, where `counted` is the entry in force:
 * - type 'payment': `other` is a second payment of the same commitment, which does not count yet.
 * - type 'revision': `other` is a concurrent edit or undo of `counted` (see its `isUndone`), not applied.
 */

import { groupBy } from '../arrays';
import { applyRevisions, sortByArrival } from './revisions';

/** The `paidBy` of a payment that counts half for each member. */
export const PAID_BY_BOTH = 'both';

const REVISION_WINDOW_MILLISECONDS = 30 * 24 * 60 * 60 * 1000;

function areConcurrent(left, right) {
  return !left.seenIds.includes(right.id) && !right.seenIds.includes(left.id);
}

// A skip never conflicts: it closes only what the payments leave, so it overwrites nothing.
function canConflict(entry) {
  return entry.kind === 'payment' && !entry.isUndone && !entry.isSeparate;
}

function findPaymentConflicts(commitmentEntries) {
  const payments = commitmentEntries.filter(canConflict);
  const countedPayments = [];
  const conflicts = [];

  for (const payment of sortByArrival(payments)) {
    const counted = countedPayments.find((candidate) => areConcurrent(candidate, payment));
    if (counted) {
      conflicts.push({ id: payment.id, type: 'payment', counted, other: payment });
    } else {
      countedPayments.push(payment);
    }
  }
  return conflicts;
}

function createRevisionConflict(entry) {
  const other = entry.conflictingRevision;
  return { id: other.id, type: 'revision', counted: entry, other };
}

function applyAllRevisions(confirmations, revisionsByPaymentId) {
  const entries = [];
  const revisionConflicts = [];
  confirmations.forEach((confirmation) => {
    if (confirmation.paymentId) return;

    const revisions = revisionsByPaymentId.get(confirmation.id);
    const entry = revisions ? applyRevisions(confirmation, revisions) : confirmation;
    entries.push(entry);
    if (entry.conflictingRevision) revisionConflicts.push(createRevisionConflict(entry));
  });
  return { entries, revisionConflicts };
}

// Most commitments have one entry, and an array for each would double the index's time and memory.
function indexByCommitment(entries) {
  const firstEntriesByCommitmentId = new Map();
  const multipleEntriesByCommitmentId = new Map();
  entries.forEach((entry) => {
    const { commitmentId } = entry;
    // Withdrawals and extras with no paycheck have no commitment.
    if (commitmentId === null) return;

    const firstEntry = firstEntriesByCommitmentId.get(commitmentId);
    if (firstEntry) {
      const earlierEntries = multipleEntriesByCommitmentId.get(commitmentId) ?? [firstEntry];
      multipleEntriesByCommitmentId.set(commitmentId, [...earlierEntries, entry]);
    } else {
      firstEntriesByCommitmentId.set(commitmentId, entry);
    }
  });
  return { firstEntriesByCommitmentId, multipleEntriesByCommitmentId };
}

/**
 * Derives the entries in force from the `confirmations` collection. `countedEntries` and
 * `countedEntriesByTargetId` omit undone and conflicting entries; the other collections include them.
 */
export function indexPayments(confirmations) {
  const revisions = confirmations.filter((confirmation) => confirmation.paymentId);
  const revisionsByPaymentId = groupBy(revisions, (revision) => revision.paymentId);
  const { entries, revisionConflicts } = applyAllRevisions(confirmations, revisionsByPaymentId);

  const { firstEntriesByCommitmentId, multipleEntriesByCommitmentId } = indexByCommitment(entries);
  const paymentConflicts = [...multipleEntriesByCommitmentId.values()].flatMap(findPaymentConflicts);

  const conflictingPayments = new Set(paymentConflicts.map((conflict) => conflict.other));
  const isCounted = (entry) => !entry.isUndone && !conflictingPayments.has(entry);
  const countedEntries = entries.filter(isCounted);

  return {
    entries,
    firstEntriesByCommitmentId,
    multipleEntriesByCommitmentId,
    revisionsByPaymentId,
    countedEntries,
    countedEntriesByTargetId: groupBy(countedEntries, (entry) => entry.targetId),
    conflicts: [...paymentConflicts, ...revisionConflicts],
    isCounted,
  };
}

/** Lists the entries of one commitment, undone and conflicting ones included, in recording order. */
export function listCommitmentEntries(paymentIndex, commitmentId) {
  const firstEntry = paymentIndex.firstEntriesByCommitmentId.get(commitmentId);
  if (!firstEntry) return [];
  return paymentIndex.multipleEntriesByCommitmentId.get(commitmentId) ?? [firstEntry];
}

/** Lists the entries that count for one debt or bucket, in the order in which they were recorded. */
export function listTargetEntries(paymentIndex, targetId) {
  return paymentIndex.countedEntriesByTargetId.get(targetId) ?? [];
}

/**
 * Returns the entry `paymentId` with `{ isUndone, isCounted, isEditable, revisions, conflicts }`, or `null`.
 * `isEditable` covers both edit and undo, and ends 30 days after the entry was recorded.
 */
export function getPaymentDetail(paymentIndex, paymentId, currentTime) {
  const entry = paymentIndex.entries.find(({ id }) => id === paymentId);
  if (!entry) return null;

  return {
    ...entry,
    isUndone: Boolean(entry.isUndone),
    isCounted: paymentIndex.isCounted(entry),
    isEditable: !entry.isUndone && currentTime - entry.createdAt <= REVISION_WINDOW_MILLISECONDS,
    revisions: paymentIndex.revisionsByPaymentId.get(paymentId) ?? [],
    conflicts: paymentIndex.conflicts.filter(({ counted, other }) => counted === entry || other === entry),
  };
}
