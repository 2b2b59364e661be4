import { buildFieldChanges } from '../recordChanges';

function buildAdjustmentChanges({ id, targetType, targetId, dueMonth }, fields) {
  return buildFieldChanges('obligationAdjustments', id, { targetType, targetId, dueMonth, ...fields });
}

/** Corrects the amount of `obligation` for its month only. An `amount` of `null` removes the correction. */
export function buildCorrectObligationChanges(obligation, amount) {
  return buildAdjustmentChanges(obligation, { amount });
}

/** Marks `obligation` "Not due this month", or due again when `isNotDue` is false. */
export function buildNotDueChanges(obligation, isNotDue) {
  return buildAdjustmentChanges(obligation, { isNotDue });
}
