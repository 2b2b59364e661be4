import { countDaysBetween } from '../dates';
import { createUnplannedExtra } from '../ledger/commitments';

/** A line that is confirmed as planned more than this many days after its payday is dated on that payday. */
const LATE_CONFIRMATION_DAYS = 14;

/** Throws unless `amount` is a positive integer. Forms validate first, so this guards against defects. */
export function assertPositiveAmount(amount) {
  if (!Number.isInteger(amount) || amount <= 0) {
    throw new RangeError(`amount must be a positive integer, received ${amount}`);
  }
}

function buildEntryChanges(commitment, fields, createId) {
  const commitmentFields = {
    targetType: commitment.targetType,
    targetId: commitment.targetId,
    bucketKind: commitment.target.kind ?? null,
    dueMonth: commitment.dueMonth,
    obligationAmount: commitment.originalAmount,
    commitmentId: commitment.id,
    assignmentIds: commitment.lines.filter((line) => line.isOpen).map((line) => line.id),
    seenIds: commitment.entryIds,
    minRecordingTime: commitment.target.nextRecordingTime ?? null,
  };
  return [{ collection: 'confirmations', recordId: createId(), fields: { ...commitmentFields, ...fields } }];
}

/**
 * Confirms a payment of `commitment`: in full, in part, its remainder, or with no paycheck. One payment
 * serves every open line of the commitment. A debt payment stores `memberIds` for Partner Balance.
 */
export function buildPaymentChanges(
  commitment,
  { amount, date, paidBy, note = '' },
  { createId, memberIds },
) {
  assertPositiveAmount(amount);
  const debtFields = commitment.targetType === 'debt' ? { memberIds } : {};
  const fields = { kind: 'payment', amount, date, paidBy, note, ...debtFields };
  return buildEntryChanges(commitment, fields, createId);
}

// Dating a forgotten payment `today` would subtract it from a lender balance that already includes it.
function getPlannedPaymentDate({ dueDate, isPastDue, paycheckDate }, today) {
  if (dueDate && dueDate >= paycheckDate) return isPastDue ? dueDate : today;
  return countDaysBetween(paycheckDate, today) > LATE_CONFIRMATION_DAYS ? paycheckDate : today;
}

function getEarnerId(commitment) {
  return commitment.earnerId;
}

/**
 * Confirms the open amount of each of `commitments`: `today`, or for a forgotten one on its due date or payday.
 * `getPayerId(commitment)` defaults to the earner of its paycheck.
 */
export function buildConfirmAsPlannedChanges(
  commitments,
  { today, createId, memberIds, getPayerId = getEarnerId },
) {
  return commitments.flatMap((commitment) => {
    const date = getPlannedPaymentDate(commitment, today);
    const values = { amount: commitment.openAmount, date, paidBy: getPayerId(commitment) };
    return buildPaymentChanges(commitment, values, { createId, memberIds });
  });
}

/**
 * "Already paid": pays the unpaid amount of `obligation`. A past-due one is dated on its due date, so that
 * a lender balance entered since then is not lowered again.
 */
export function buildAlreadyPaidChanges(obligation, { paidBy }, { today, createId, memberIds }) {
  const date = obligation.isPastDue ? obligation.dueDate : today;
  const values = { amount: obligation.unpaidAmount, date, paidBy };
  return buildPaymentChanges(obligation, values, { createId, memberIds });
}

/** "Skip" and "Skip the rest": closes the open lines of `commitment`. */
export function buildSkipChanges(commitment, { reason = '' }, { today, createId }) {
  const fields = { kind: 'skip', amount: 0, date: today, paidBy: null, note: reason };
  return buildEntryChanges(commitment, fields, createId);
}

/** Takes `amount` out of a savings or goal `bucket`. */
export function buildWithdrawalChanges(bucket, { amount, date, note = '' }, { createId }) {
  assertPositiveAmount(amount);
  const fields = { kind: 'withdrawal', amount, date, paidBy: null, note };
  return buildEntryChanges(createUnplannedExtra(bucket), fields, createId);
}
