import { buildConfirmAsPlannedChanges } from '../payments/paymentChanges';
import { buildFieldChanges, pickChangedFields } from '../recordChanges';
import { isLikelyCorrection } from './balanceQuestions';

export const DEBT_TYPES = ['card', 'loan', 'other'];

/**
 * Returns 'notPositive', 'exceedsBalance' or `null`. Call it only for a minimum that the user typed: a
 * stored minimum may exceed a balance that has since fallen.
 */
export function getMinimumError(minimum, balance) {
  if (balance === 0) return null;
  if (minimum <= 0) return 'notPositive';
  return minimum > balance ? 'exceedsBalance' : null;
}

function pickDebtFields({ name, type, aprMilliPercent, minimum, dueDay, borrowerId, promotion = null }) {
  return { name, type, aprMilliPercent, minimum, dueDay, borrowerId, promotion };
}

function buildLenderBalanceChanges({ id, nextRecordingTime = null }, balance, asOfDate, createId) {
  const fields = { debtId: id, balance, asOfDate, minRecordingTime: nextRecordingTime };
  return buildFieldChanges('balanceUpdates', createId(), fields);
}

/**
 * `values` is `{ name, type, balance, aprMilliPercent, minimum, dueDay, borrowerId, promotion? }`. Pass
 * `debtId` to choose the new debt's id.
 */
export function buildCreateDebtChanges(values, { today, createId, debtId = createId() }) {
  return [
    ...buildFieldChanges('debts', debtId, { ...pickDebtFields(values), createdOn: today, archived: false }),
    ...buildLenderBalanceChanges({ id: debtId }, values.balance, today, createId),
  ];
}

// A paid-off debt that gains a balance on a later date has no obligations before that date. A balance on
// the same date only corrects a mistyped 0.
function getResumeFields(debt, balance, date) {
  return debt.isPaidOff && balance > 0 && date > debt.asOfDate ? { resumedOn: date } : {};
}

function getRemovalFields({ removedUpdateIds = [] }, balanceUpdateId) {
  return { removedUpdateIds: [...removedUpdateIds, balanceUpdateId] };
}

/**
 * Records a lender balance for the debt summary `debt`. A `balance` of 0 marks it paid off.
 * - `isCorrection`: it replaces the latest lender balance.
 * - `paidCommitments`: open commitments that it already includes, which are confirmed with it as paid by
 *   `getPayerId(commitment)`.
 */
export function buildUpdateBalanceChanges(
  debt,
  { balance, asOfDate, isCorrection = false, paidCommitments = [] },
  { createId, memberIds, getPayerId },
) {
  const correctionFields = isCorrection ? getRemovalFields(debt, debt.balanceUpdateId) : {};
  return [
    ...buildLenderBalanceChanges(debt, balance, asOfDate, createId),
    ...buildFieldChanges('debts', debt.id, {
      ...getResumeFields(debt, balance, asOfDate),
      ...correctionFields,
    }),
    ...buildConfirmAsPlannedChanges(paidCommitments, { today: asOfDate, createId, memberIds, getPayerId }),
  ];
}

/** Removes a mistyped lender balance of `debt`, which must have another one. */
export function buildRemoveBalanceChanges(debt, balanceUpdateId) {
  return buildFieldChanges('debts', debt.id, getRemovalFields(debt, balanceUpdateId));
}

/**
 * Writes the `values` that differ from `debt`, the summary with which the editor opened. A changed
 * `balance` becomes a lender balance as of `today`. Returns no change when nothing differs.
 */
export function buildEditDebtChanges(debt, values, { today, createId }) {
  const editedDebt = { ...debt, ...values };
  const isCorrection = isLikelyCorrection(debt, { balance: editedDebt.balance, asOfDate: today });
  const changes = buildFieldChanges('debts', debt.id, {
    ...pickChangedFields(debt, pickDebtFields(editedDebt)),
    ...getResumeFields(debt, editedDebt.balance, today),
    ...(isCorrection && getRemovalFields(debt, debt.balanceUpdateId)),
  });
  if (editedDebt.balance === debt.balance) return changes;
  return [...changes, ...buildLenderBalanceChanges(debt, editedDebt.balance, today, createId)];
}

/** Deletes a debt. Its open lines are released on read, so no assignment is written. */
export function buildArchiveDebtChanges(debtId) {
  return buildFieldChanges('debts', debtId, { archived: true });
}

export function buildRestoreDebtChanges(debtId) {
  return buildFieldChanges('debts', debtId, { archived: false });
}
