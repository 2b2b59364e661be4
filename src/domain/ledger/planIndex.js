import { compareChronologically, groupBy, indexById } from '../arrays';

export function getObligationId(targetId, dueMonth) {
  return `${targetId}-${dueMonth}`;
}

/** The lines that serve one obligation form one commitment. Any other line is a commitment by itself. */
export function getCommitmentId(assignment) {
  return assignment.dueMonth ? getObligationId(assignment.targetId, assignment.dueMonth) : assignment.id;
}

/** Lists the assignments in the plan of `paycheck`, omitting any that have not synced yet. */
export function listAssignments(planIndex, paycheck) {
  const assignmentsById = indexById(planIndex.assignmentsByPaycheckId.get(paycheck.id) ?? []);
  return paycheck.assignmentIds.map((id) => assignmentsById.get(id)).filter(Boolean);
}

/**
 * Returns those of `assignments` that a planned paycheck lists, in paycheck order. The rest fund nothing: they
 * belong to a draft or a deleted paycheck, or a correction dropped them.
 */
export function filterPlannedAssignments({ plannedPaychecks, plannedPaycheckIndexesById }, assignments) {
  const positions = [];
  for (const assignment of assignments) {
    const paycheckIndex = plannedPaycheckIndexesById.get(assignment.paycheckId);
    const lineIndex = plannedPaychecks[paycheckIndex]?.assignmentIds.indexOf(assignment.id) ?? -1;
    if (lineIndex >= 0) positions.push({ assignment, paycheckIndex, lineIndex });
  }
  return positions
    .sort((left, right) => left.paycheckIndex - right.paycheckIndex || left.lineIndex - right.lineIndex)
    .map((position) => position.assignment);
}

/**
 * Indexes the `paychecks` and `assignments` collections. Paychecks are oldest first. Assignments are unfiltered,
 * because `filterPlannedAssignments` is too slow for a whole history.
 */
export function indexPlans(paycheckRecords, assignments) {
  const paychecks = paycheckRecords.filter((paycheck) => !paycheck.deleted).sort(compareChronologically);
  const plannedPaychecks = paychecks.filter((paycheck) => paycheck.status === 'planned');
  const obligationAssignments = assignments.filter((assignment) => assignment.dueMonth);

  return {
    paychecks,
    plannedPaychecks,
    drafts: paychecks.filter((paycheck) => paycheck.status === 'draft'),
    paychecksById: indexById(paychecks),
    plannedPaychecksByDate: groupBy(plannedPaychecks, (paycheck) => paycheck.date),
    plannedPaycheckIndexesById: new Map(plannedPaychecks.map((paycheck, index) => [paycheck.id, index])),
    assignments,
    assignmentsByPaycheckId: groupBy(assignments, (assignment) => assignment.paycheckId),
    assignmentsByObligationId: groupBy(obligationAssignments, getCommitmentId),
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
