import { pickChangedFields } from '../recordChanges';
import { assertPositiveAmount } from './paymentChanges';
import { pickRevisableFields } from './revisions';

function buildRevisionChanges(entry, kind, values, createId) {
  const fields = {
    kind,
    paymentId: entry.id,
    targetType: entry.targetType,
    targetId: entry.targetId,
    seenIds: entry.revisionIds ?? [],
    ...pickRevisableFields({ ...entry, ...values }),
  };
  return [{ collection: 'confirmations', recordId: createId(), fields }];
}

function assertEditable(payment) {
  if (!payment.isEditable) {
    throw new RangeError(`payment ${payment.id} is undone or outside the 30-day revision window`);
  }
}

/**
 * `payment` is a result of `getPaymentDetail`, and `values` holds any of `{ amount, date, paidBy, note }`.
 * Returns no change when no value differs.
 */
export function buildEditPaymentChanges(payment, values, { createId }) {
  assertEditable(payment);
  const changedValues = pickChangedFields(payment, values);
  if (Object.keys(changedValues).length === 0) return [];

  if ('amount' in changedValues) assertPositiveAmount(changedValues.amount);
  return buildRevisionChanges(payment, 'edit', changedValues, createId);
}

/** Undoes a payment, skip or withdrawal. `payment` is a result of `getPaymentDetail`. */
export function buildUndoPaymentChanges(payment, { createId }) {
  assertEditable(payment);
  return buildRevisionChanges(payment, 'undo', { isUndone: true }, createId);
}

/** "Same payment": resolves a 'payment' conflict as one payment of `amount`. */
export function buildSamePaymentChanges({ counted, other }, { amount }, { createId }) {
  const duplicateChanges = buildRevisionChanges(other, 'resolution', { isUndone: true }, createId);
  if (amount === counted.amount) return duplicateChanges;

  assertPositiveAmount(amount);
  return [...duplicateChanges, ...buildRevisionChanges(counted, 'resolution', { amount }, createId)];
}

/** "We both paid": resolves a 'payment' conflict by counting both payments. */
export function buildBothPaidChanges({ other }, { createId }) {
  return buildRevisionChanges(other, 'resolution', { isSeparate: true }, createId);
}

/** Resolves a 'revision' conflict in favour of `version`, which is `conflict.counted` or `conflict.other`. */
export function buildKeepVersionChanges(conflict, version, { createId }) {
  return buildRevisionChanges(conflict.counted, 'resolution', pickRevisableFields(version), createId);
}
