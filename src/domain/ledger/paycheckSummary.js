import { indexById, sumBy } from '../arrays';
import { getAssignmentCommitment } from './commitments';
import { findDuplicatePaycheckId, listAssignments } from './planIndex';
import { describeTarget } from './targets';

/** Lists every line of the planned `paycheck`, including those that hold no money. */
export function listPaycheckLines(ledger, paycheck) {
  return listAssignments(ledger.planIndex, paycheck).flatMap((assignment) => {
    const commitment = getAssignmentCommitment(ledger, assignment);
    if (!commitment) return [];

    const line = commitment.lines.find(({ id }) => id === assignment.id);
    // An export builds thousands of these, and V8 collects an object that starts with a spread far more slowly.
    return {
      commitment,
      ...line,
      ...describeTarget(commitment.target),
      dueMonth: commitment.dueMonth,
      dueDate: commitment.dueDate,
      entries: commitment.entries.filter((entry) => entry.assignmentIds.includes(line.id)),
      isPastDue: line.isOpen && commitment.isPastDue,
      isSetAside: line.isOpen && commitment.isSetAside,
    };
  });
}

function isStillShort(line) {
  return line.kind === 'protected' && line.planned < line.requiredAmount && line.commitment.shortfall > 0;
}

/**
 * Returns the record of the paycheck `paycheckId`, or `null` when it is unknown or deleted, with:
 * - `status`: 'draft', 'planned', or 'closed' when every line has synced and none is open. A draft has no lines.
 * - `lines`: those that hold money (see lines.js), each with `targetType`, `targetId`, `target`, `name`,
 *   `dueMonth`, `dueDate`, `isPastDue`, `isSetAside`, its own `entries` and its `commitment`.
 * - `plannedAmount`, `confirmedAmount`, `skippedAmount`, and `openAmount`, which is `payableAmount` plus
 *   `setAsideAmount`.
 * - `leftToAssign`: what its lines have released. A line that has not synced yet releases nothing.
 * - `shortObligations`, `shortfall`: what Debt Rescue left short and nothing has funded since.
 * - `confirmableCommitments`: the open commitments that are not only set aside.
 * - `duplicatePaycheckId`: another paycheck with the same earner and date, or `null`.
 */
export function summarizePaycheck(ledger, paycheckId) {
  const paycheck = ledger.planIndex.paychecksById.get(paycheckId);
  if (!paycheck) return null;

  const isDraft = paycheck.status === 'draft';
  const lines = isDraft ? [] : listPaycheckLines(ledger, paycheck);
  const openLines = lines.filter((line) => line.isOpen);
  const payableLines = openLines.filter((line) => !line.isSetAside);
  // A correction can leave a protected and a set-aside line for one obligation.
  const payableCommitmentsById = indexById(payableLines.map((line) => line.commitment));
  const setAsideLines = lines.filter((line) => line.isSetAside);
  const isClosed = !isDraft && openLines.length === 0 && lines.length === paycheck.assignmentIds.length;
  const shortObligations = lines.filter(isStillShort).map((line) => line.commitment);

  return {
    ...paycheck,
    status: isClosed ? 'closed' : paycheck.status,
    lines: lines.filter((line) => line.planned > 0 || line.actual > 0),
    plannedAmount: sumBy(lines, 'planned'),
    confirmedAmount: sumBy(lines, 'actual'),
    openAmount: sumBy(openLines, 'openAmount'),
    payableAmount: sumBy(payableLines, 'openAmount'),
    setAsideAmount: sumBy(setAsideLines, 'openAmount'),
    skippedAmount: sumBy(lines, 'skippedAmount'),
    leftToAssign: sumBy(lines, 'releasedAmount'),
    shortObligations,
    shortfall: sumBy(shortObligations, 'shortfall'),
    confirmableCommitments: [...payableCommitmentsById.values()],
    duplicatePaycheckId: findDuplicatePaycheckId(ledger.planIndex, paycheck),
  };
}

/** Lists the summaries of the saved plans that no longer balance, because a line released money. */
export function listUnbalancedPaychecks(ledger) {
  const releasedLines = ledger.unsettledCommitments
    .flatMap((commitment) => commitment.lines)
    .filter((line) => line.releasedAmount > 0);
  const paycheckIds = new Set(releasedLines.map((line) => line.paycheckId));
  return [...paycheckIds].map((paycheckId) => summarizePaycheck(ledger, paycheckId));
}
