// Sufficient conditions for a commitment to have nothing open, unpaid or released. Nearly all history meets
// them, and they cost a small fraction of deriving the commitment. As in arrays.js, loops use indexes.

import { listCommitmentEntries } from '../payments/paymentIndex';

function namesEveryLine({ assignmentIds }, assignments) {
  for (let index = 0; index < assignments.length; index += 1) {
    const { id, planned } = assignments[index];
    if (planned > 0 && !assignmentIds.includes(id)) return false;
  }
  return true;
}

function isCommitmentSettled(paymentIndex, commitmentId, assignments) {
  const entries = listCommitmentEntries(paymentIndex, commitmentId);
  let paidAmount = 0;
  let isSkipped = false;
  for (let index = 0; index < entries.length; index += 1) {
    const entry = entries[index];
    if (!paymentIndex.isCounted(entry)) continue;
    if (!namesEveryLine(entry, assignments)) return false;
    paidAmount += entry.amount;
    isSkipped ||= entry.kind === 'skip';
  }

  let plannedAmount = 0;
  for (let index = 0; index < assignments.length; index += 1) {
    if (paidAmount < (assignments[index].obligationAmount ?? 0)) return false;
    plannedAmount += assignments[index].planned;
  }
  return isSkipped || paidAmount >= plannedAmount;
}

// The commonest case. The commitment has one line, so `assignmentIds` can hold no other.
function isPaidByFirstEntry(paymentIndex, { id, planned }) {
  const entry = paymentIndex.firstEntriesByCommitmentId.get(id);
  return entry?.amount >= planned && entry.assignmentIds.length > 0 && paymentIndex.isCounted(entry);
}

/** Lists the assignments of `planIndex`, planned or not, whose commitment might be unsettled. */
export function listPossiblyUnsettledAssignments({ planIndex, paymentIndex, adjustmentsById }) {
  const remainingAssignments = planIndex.assignments.filter(
    (assignment) =>
      !assignment.dueMonth &&
      !isPaidByFirstEntry(paymentIndex, assignment) &&
      !isCommitmentSettled(paymentIndex, assignment.id, [assignment]),
  );
  planIndex.assignmentsByObligationId.forEach((assignments, obligationId) => {
    if (adjustmentsById.has(obligationId) || !isCommitmentSettled(paymentIndex, obligationId, assignments)) {
      remainingAssignments.push(...assignments);
    }
  });
  return remainingAssignments;
}
