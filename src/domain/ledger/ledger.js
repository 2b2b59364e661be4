import { groupBy, indexById } from '../arrays';
import { getAssignmentCommitment } from './commitments';
import { compareByPriority } from './obligations';
import { filterPlannedAssignments, getCommitmentId } from './planIndex';
import { listPossiblyUnsettledAssignments } from './settlement';

function isUnsettled({ openAmount, unpaidAmount, lines }) {
  return openAmount > 0 || unpaidAmount > 0 || lines.some((line) => line.releasedAmount > 0);
}

function listUnsettledCommitments(indexes) {
  const assignments = filterPlannedAssignments(indexes.planIndex, listPossiblyUnsettledAssignments(indexes));
  return [...groupBy(assignments, getCommitmentId).values()]
    .map((commitmentAssignments) => getAssignmentCommitment(indexes, commitmentAssignments[0]))
    .filter((commitment) => commitment && isUnsettled(commitment));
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
  return { ...indexes, unsettledCommitments: listUnsettledCommitments(indexes) };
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
