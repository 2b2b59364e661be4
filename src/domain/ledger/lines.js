/**
 * A line is an assignment with its confirmations applied:
 * - `id` (the assignment's), `paycheckId`, `kind`, `occurrenceDate`, `requiredAmount`.
 * - `planned`: the assigned amount less `releasedAmount`, which its paycheck shows as left to assign.
 * - `actual`: paid. `openAmount`: still to confirm. `skippedAmount`: closed by a skip.
 * - `status`: 'assigned', 'partial', 'confirmed' or 'skipped'. After "Skip the rest" a line stays 'partial'
 *   and `isOpen` is false.
 * - `isPending`: the assignment or one of its entries is unsent.
 */

import { sumBy } from '../arrays';

function getStatus(actual, openAmount, skippedAmount) {
  if (actual > 0) return openAmount + skippedAmount > 0 ? 'partial' : 'confirmed';
  return openAmount === 0 && skippedAmount > 0 ? 'skipped' : 'assigned';
}

// A payment fills the lines that it names in paycheck order, and the last of them takes any excess.
function allocatePayments(assignments, entries) {
  const actualsById = new Map(assignments.map(({ id }) => [id, 0]));

  for (const entry of entries) {
    const paidAssignments = assignments.filter(({ id }) => entry.assignmentIds.includes(id));
    let unallocatedAmount = entry.amount;
    paidAssignments.forEach(({ id, planned }, index) => {
      const actual = actualsById.get(id);
      const isLast = index === paidAssignments.length - 1;
      const share = isLast ? unallocatedAmount : Math.min(unallocatedAmount, Math.max(0, planned - actual));
      actualsById.set(id, actual + share);
      unallocatedAmount -= share;
    });
  }
  return actualsById;
}

function createLine(assignment, actual, entries, maxOpenAmount) {
  const ownEntries = entries.filter((entry) => entry.assignmentIds.includes(assignment.id));
  const remainder = Math.max(0, assignment.planned - actual);
  const skippedAmount = ownEntries.some((entry) => entry.kind === 'skip') ? remainder : 0;
  const openAmount = Math.min(remainder - skippedAmount, maxOpenAmount);
  const releasedAmount = remainder - skippedAmount - openAmount;

  return {
    id: assignment.id,
    paycheckId: assignment.paycheckId,
    kind: assignment.kind,
    occurrenceDate: assignment.occurrenceDate,
    requiredAmount: assignment.requiredAmount,
    planned: assignment.planned - releasedAmount,
    actual,
    openAmount,
    skippedAmount,
    releasedAmount,
    status: getStatus(actual, openAmount, skippedAmount),
    isOpen: openAmount > 0,
    isPending: assignment.isPending || ownEntries.some((entry) => entry.isPending),
  };
}

/**
 * Returns the lines of one commitment from its `assignments`, in paycheck order, and its counted `entries`.
 * Together the lines stay open for at most `unpaidAmount` plus what each was deliberately raised by, so the
 * later paycheck releases any excess. When `isActive` is false, they release everything that is open.
 */
export function deriveLines(assignments, entries, { unpaidAmount, isActive }) {
  const actualsById = allocatePayments(assignments, entries);
  const lines = [];
  let unfundedAmount = unpaidAmount;

  for (const assignment of assignments) {
    const raisedAmount = Math.max(0, assignment.planned - assignment.requiredAmount);
    const maxOpenAmount = isActive ? unfundedAmount + raisedAmount : 0;
    const line = createLine(assignment, actualsById.get(assignment.id), entries, maxOpenAmount);
    lines.push(line);
    unfundedAmount = Math.max(0, unfundedAmount - line.openAmount);
  }
  return lines;
}

/** Totals `lines` as `{ planned, actual, openAmount, skippedAmount, status }`. */
export function combineLines(lines) {
  const actual = sumBy(lines, 'actual');
  const openAmount = sumBy(lines, 'openAmount');
  const skippedAmount = sumBy(lines, 'skippedAmount');
  const status = getStatus(actual, openAmount, skippedAmount);
  return { planned: sumBy(lines, 'planned'), actual, openAmount, skippedAmount, status };
}
