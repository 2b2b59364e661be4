// Sufficient conditions for a commitment to have nothing open, unpaid or released. Nearly all history meets
// them, and they cost a small fraction of deriving the commitment. As in arrays.js, loops use indexes.

const NO_ENTRIES = [];

function isLineSettled({ entriesByCommitmentId, isCounted }, assignment) {
  const entries = entriesByCommitmentId.get(assignment.id) ?? NO_ENTRIES;
  let paidAmount = 0;
  for (let index = 0; index < entries.length; index += 1) {
    const entry = entries[index];
    // The commitment has one line, so `assignmentIds` can hold no other.
    if (entry.assignmentIds.length === 0 || !isCounted(entry)) continue;
    if (entry.kind === 'skip') return true;
    paidAmount += entry.amount;
  }
  return paidAmount >= assignment.planned;
}

function namesEveryLine({ assignmentIds }, assignments) {
  for (let index = 0; index < assignments.length; index += 1) {
    const { id, planned } = assignments[index];
    if (planned > 0 && !assignmentIds.includes(id)) return false;
  }
  return true;
}

function isObligationSettled({ entriesByCommitmentId, isCounted }, obligationId, assignments) {
  const entries = entriesByCommitmentId.get(obligationId) ?? NO_ENTRIES;
  let paidAmount = 0;
  let isSkipped = false;
  for (let index = 0; index < entries.length; index += 1) {
    const entry = entries[index];
    if (!isCounted(entry)) continue;
    if (!namesEveryLine(entry, assignments)) return false;
    paidAmount += entry.amount;
    isSkipped ||= entry.kind === 'skip';
  }

  let plannedAmount = 0;
  for (let index = 0; index < assignments.length; index += 1) {
    if (paidAmount < assignments[index].obligationAmount) return false;
    plannedAmount += assignments[index].planned;
  }
  return isSkipped || paidAmount >= plannedAmount;
}

/** Lists the assignments of `planIndex`, planned or not, whose commitment might be unsettled. */
export function omitSettledAssignments({ planIndex, paymentIndex, adjustmentsById }) {
  const remainingAssignments = planIndex.assignments.filter(
    (assignment) => !assignment.dueMonth && !isLineSettled(paymentIndex, assignment),
  );
  planIndex.assignmentsByObligationId.forEach((assignments, obligationId) => {
    if (adjustmentsById.has(obligationId) || !isObligationSettled(paymentIndex, obligationId, assignments)) {
      remainingAssignments.push(...assignments);
    }
  });
  return remainingAssignments;
}
