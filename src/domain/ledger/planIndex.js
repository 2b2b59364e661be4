import { compareChronologically, groupBy, indexById } from '../arrays';

export function getObligationId(targetId, dueMonth) {
  return `${targetId}-${dueMonth}`;
}

/** The lines that serve one obligation form one commitment. Any other line is a commitment by itself. */
export function getCommitmentId(assignment) {
  return assignment.dueMonth ? getObligationId(assignment.targetId, assignment.dueMonth) : assignment.id;
}

/** Lists the assignments in the plan of `paycheck`, omitting any that have not synced yet. */
export function listAssignments(paycheck, assignmentsById) {
  return paycheck.assignmentIds.map((id) => assignmentsById.get(id)).filter(Boolean);
}

/**
 * Indexes the `paychecks` and `assignments` collections. Every list is in paycheck order, oldest first.
 * Only the assignments that a planned paycheck lists fund anything, so `assignmentsByCommitmentId` omits
 * those of drafts and deleted paychecks, and those that a correction dropped.
 */
export function indexPlans(paycheckRecords, assignments) {
  const paychecks = paycheckRecords.filter((paycheck) => !paycheck.deleted).sort(compareChronologically);
  const plannedPaychecks = paychecks.filter((paycheck) => paycheck.status === 'planned');
  const assignmentsById = indexById(assignments);
  const plannedAssignments = [];
  for (const paycheck of plannedPaychecks) {
    plannedAssignments.push(...listAssignments(paycheck, assignmentsById));
  }

  return {
    paychecks,
    plannedPaychecks,
    drafts: paychecks.filter((paycheck) => paycheck.status === 'draft'),
    plannedAssignments,
    paychecksById: indexById(paychecks),
    plannedPaychecksByDate: groupBy(plannedPaychecks, (paycheck) => paycheck.date),
    assignmentsById,
    assignmentsByCommitmentId: groupBy(plannedAssignments, getCommitmentId),
  };
}

/** Returns the id of another planned paycheck with the same `earnerId` and `date`, or `null`. */
export function findDuplicatePaycheckId(planIndex, { id, earnerId, date }) {
  const sameDatePaychecks = planIndex.plannedPaychecksByDate.get(date) ?? [];
  const duplicate = sameDatePaychecks.find(
    (paycheck) => paycheck.earnerId === earnerId && paycheck.id !== id,
  );
  return duplicate?.id ?? null;
}
