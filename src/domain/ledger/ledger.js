import { indexById, sumBy } from '../arrays';
import { getAssignmentCommitment } from './commitments';
import { compareByPriority } from './obligations';

function namesEveryLine({ assignmentIds }, assignments) {
  for (let index = 0; index < assignments.length; index += 1) {
    const assignment = assignments[index];
    if (!assignmentIds.includes(assignment.id) && assignment.planned !== 0) return false;
  }
  return true;
}

// A sufficient condition for a commitment to have nothing open, unpaid or released. Nearly all history
// meets it, and it costs a small fraction of deriving the commitment. As in arrays.js, loops use indexes.
function isTriviallySettled({ paymentIndex, adjustmentsById }, commitmentId, assignments) {
  const entries = paymentIndex.entriesByCommitmentId.get(commitmentId);
  if (!entries || adjustmentsById.has(commitmentId)) return false;

  let paidAmount = 0;
  let isSkipped = false;
  for (let index = 0; index < entries.length; index += 1) {
    const entry = entries[index];
    if (!paymentIndex.isCounted(entry) || !namesEveryLine(entry, assignments)) return false;
    paidAmount += entry.amount;
    isSkipped ||= entry.kind === 'skip';
  }
  const obligationAmount = assignments[0].obligationAmount ?? 0;
  return paidAmount >= obligationAmount && (isSkipped || paidAmount >= sumBy(assignments, 'planned'));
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
    debts,
    buckets,
    targets,
    targetsById: indexById(targets),
    adjustmentsById: indexById(adjustments),
    planIndex,
    paymentIndex,
    today,
  };

  const unsettledCommitments = [];
  planIndex.assignmentsByCommitmentId.forEach((assignments, commitmentId) => {
    if (isTriviallySettled(indexes, commitmentId, assignments)) return;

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
