import { indexById } from '../arrays';
import { getAssignmentCommitment } from './commitments';
import { compareByPriority } from './obligations';

// True when one entry closed every line and left nothing to release or carry forward. Nearly all history
// passes this allocation-free check, which keeps `createLedger` fast; the rest is derived in full.
function isClosedByOneEntry({ paymentIndex, adjustmentsById }, commitmentId, assignments) {
  const entries = paymentIndex.entriesByCommitmentId.get(commitmentId);
  if (entries?.length !== 1 || entries[0].isUndone || adjustmentsById.has(commitmentId)) return false;

  const { kind, amount, assignmentIds } = entries[0];
  let plannedTotal = 0;
  for (const assignment of assignments) {
    if (assignment.planned > 0 && !assignmentIds.includes(assignment.id)) return false;
    plannedTotal += assignment.planned;
  }
  const obligationAmount = assignments[0].obligationAmount ?? 0;
  return amount >= obligationAmount && (kind === 'skip' || amount >= plannedTotal);
}

function isUnsettled({ openAmount, unpaidAmount, lines }) {
  return openAmount > 0 || unpaidAmount > 0 || lines.some((line) => line.releasedAmount > 0);
}

/**
 * Joins the per-collection indexes into the `ledger` that the other modules query. `debts` and `buckets`
 * are summaries, archived ones included. `unsettledCommitments` holds the planned commitments that are open
 * or unpaid or have released money, in paycheck order.
 */
export function createLedger({ debts, buckets, planIndex, paymentIndex, adjustments, today }) {
  const targets = [...buckets, ...debts];
  const indexes = {
    targets,
    targetsById: indexById(targets),
    adjustmentsById: indexById(adjustments),
    planIndex,
    paymentIndex,
    today,
  };

  const unsettledCommitments = [];
  planIndex.assignmentsByCommitmentId.forEach((assignments, commitmentId) => {
    if (isClosedByOneEntry(indexes, commitmentId, assignments)) return;

    const commitment = getAssignmentCommitment(indexes, assignments[0]);
    if (commitment && isUnsettled(commitment)) unsettledCommitments.push(commitment);
  });
  return { ...indexes, unsettledCommitments };
}

/** Lists the commitments with an open line: obligations by due date, then other lines, then set-asides. */
export function listOpenCommitments(ledger) {
  const commitments = ledger.unsettledCommitments.filter((commitment) => commitment.openAmount > 0);
  const obligations = commitments.filter((commitment) => commitment.dueMonth).sort(compareByPriority);
  return [
    ...obligations.filter((obligation) => !obligation.isSetAside),
    ...commitments.filter((commitment) => !commitment.dueMonth),
    ...obligations.filter((obligation) => obligation.isSetAside),
  ];
}
