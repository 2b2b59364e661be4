/**
 * A commitment is what one confirmation pays: an obligation with every line that funds it, or a single
 * line that serves no obligation. Both have:
 * - `id`, `targetType`, `targetId`, `name`, `target` (the debt or bucket summary).
 * - `dueMonth`, `dueDate`: `null` unless it is an obligation. `isPastDue`: unpaid after `dueDate`.
 * - `lines` (see lines.js), and the `planned`, `actual`, `openAmount`, `skippedAmount` and `status` of its
 *   open lines, or of all lines once none is open.
 * - `assignmentId`, `paycheckId`, `paycheckDate`, `earnerId` (the default `paidBy`): of the latest such line,
 *   or `null`.
 * - `suggestedAmount`: the default for a payment, or `null` when nothing is open or unpaid.
 * - `isSetAside`: its open money is only set aside for a due date after today.
 * - `entries` (counted payments and skips), `conflicts` (see paymentIndex.js), `isPending`.
 *
 * An obligation also has:
 * - `amount`, `originalAmount` (before any correction), `isNotDue`, `paidAmount`, `unpaidAmount`.
 * - `fundedAmount` (paid or open), `setAsideAmount`, `unfundedAmount`.
 * - `shortfall`: `unfundedAmount` once a paycheck has protected it and fell short or skipped it, else 0.
 * - `fundingStatus`: 'notDue', 'paid', 'funded', 'setAside', 'partlyFunded' or 'unfunded'.
 */

import { sumBy } from '../arrays';
import { getDueDate } from '../dueDates';
import { listCommitmentEntries } from '../payments/paymentIndex';
import { combineLines, deriveLines } from './lines';
import { filterPlannedAssignments, getObligationId } from './planIndex';
import { describeTarget, getMonthlyAmount, isActiveTarget, isEssentialTarget } from './targets';

const NO_RECORDS = { id: null, assignments: [], allEntries: [], entries: [], conflicts: [] };

const NON_OBLIGATION_FIELDS = {
  dueMonth: null,
  dueDate: null,
  originalAmount: null,
  isPastDue: false,
  isSetAside: false,
};

function findRecords({ planIndex, paymentIndex, adjustmentsById }, id, assignments) {
  const allEntries = listCommitmentEntries(paymentIndex, id);
  return {
    id,
    assignments: filterPlannedAssignments(planIndex, assignments),
    paychecksById: planIndex.paychecksById,
    adjustment: adjustmentsById.get(id),
    allEntries,
    entries: allEntries.filter(paymentIndex.isCounted),
    conflicts: paymentIndex.conflicts.filter((conflict) => conflict.counted.commitmentId === id),
  };
}

function createCommitment(target, records, lines, obligationFields = NON_OBLIGATION_FIELDS) {
  const openLines = lines.filter((line) => line.isOpen);
  const currentLines = openLines.length > 0 ? openLines : lines;
  const totals = combineLines(currentLines);
  const latestLine = currentLines.at(-1);
  const latestPaycheck = latestLine && records.paychecksById.get(latestLine.paycheckId);

  return {
    id: records.id,
    lines,
    entries: records.entries,
    entryIds: records.allEntries.map((entry) => entry.id),
    conflicts: records.conflicts,
    assignmentId: latestLine?.id ?? null,
    paycheckId: latestLine?.paycheckId ?? null,
    paycheckDate: latestPaycheck?.date ?? null,
    earnerId: latestPaycheck?.earnerId ?? null,
    suggestedAmount: totals.openAmount || obligationFields.unpaidAmount || null,
    isPending: [...lines, ...records.allEntries, records.adjustment].some((item) => item?.isPending),
    ...describeTarget(target),
    ...totals,
    ...obligationFields,
  };
}

/** Returns the commitment for an extra payment to `target` that no paycheck planned. */
export function createUnplannedExtra(target) {
  return createCommitment(target, NO_RECORDS, []);
}

function getObligationAmounts({ assignments, entries, adjustment }, { defaultAmount, isActive }) {
  const fixedAmount = assignments[0]?.obligationAmount ?? entries[0]?.obligationAmount;
  const originalAmount = fixedAmount ?? defaultAmount;
  const isNotDue = Boolean(adjustment?.isNotDue);
  const amount = isNotDue ? 0 : (adjustment?.amount ?? originalAmount);
  const paidAmount = sumBy(entries, 'amount');
  const unpaidAmount = isActive ? Math.max(0, amount - paidAmount) : 0;
  return { originalAmount, isNotDue, amount, paidAmount, unpaidAmount };
}

function getFunding(lines, { paidAmount, unpaidAmount }, isDueLater) {
  const openAmount = sumBy(lines, 'openAmount');
  const setAsideLines = lines.filter((line) => line.kind === 'setAside');
  const setAsideAmount = sumBy(setAsideLines, 'openAmount');
  const unfundedAmount = Math.max(0, unpaidAmount - openAmount);
  return {
    fundedAmount: paidAmount + openAmount,
    setAsideAmount,
    unfundedAmount,
    shortfall: lines.some((line) => line.kind === 'protected') ? unfundedAmount : 0,
    isSetAside: isDueLater && setAsideAmount > 0 && setAsideAmount === openAmount,
  };
}

function getFundingStatus({ isNotDue, unpaidAmount }, { fundedAmount, unfundedAmount, isSetAside }) {
  if (isNotDue) return 'notDue';
  if (unpaidAmount === 0) return 'paid';
  if (isSetAside) return 'setAside';
  if (unfundedAmount === 0) return 'funded';
  return fundedAmount > 0 ? 'partlyFunded' : 'unfunded';
}

/** Returns the obligation of `target` in `dueMonth`. `defaultAmount` applies until a record fixes it. */
export function getObligation(ledger, target, dueMonth, defaultAmount = getMonthlyAmount(target)) {
  // A bucket that is no longer a bill has no `dueDay`, but its past lines remain.
  const dueDate = target.dueDay ? getDueDate(dueMonth, target.dueDay) : null;
  const isActive = isEssentialTarget(target) && (!target.resumedOn || dueDate >= target.resumedOn);

  const id = getObligationId(target.id, dueMonth);
  const records = findRecords(ledger, id, ledger.planIndex.assignmentsByObligationId.get(id) ?? []);
  const amounts = getObligationAmounts(records, { defaultAmount, isActive });
  const limits = { unpaidAmount: amounts.unpaidAmount, isActive };
  const lines = deriveLines(records.assignments, records.entries, limits);
  const funding = getFunding(lines, amounts, dueDate > ledger.today);

  return createCommitment(target, records, lines, {
    dueMonth,
    dueDate,
    isPastDue: amounts.unpaidAmount > 0 && dueDate < ledger.today,
    fundingStatus: getFundingStatus(amounts, funding),
    ...amounts,
    ...funding,
  });
}

/** Returns the commitment that `assignment` belongs to, or `null` while its target has not synced. */
export function getAssignmentCommitment(ledger, assignment) {
  const target = ledger.targetsById.get(assignment.targetId);
  if (!target) return null;
  if (assignment.dueMonth) return getObligation(ledger, target, assignment.dueMonth);

  const records = findRecords(ledger, assignment.id, [assignment]);
  const limits = { unpaidAmount: assignment.planned, isActive: isActiveTarget(target) };
  return createCommitment(target, records, deriveLines(records.assignments, records.entries, limits));
}

/**
 * Returns the commitment of the line `assignmentId`, else the obligation of `targetId` in `dueMonth`, else
 * an unplanned extra to `targetId`. Returns `null` for an unknown id.
 */
export function findCommitment(ledger, { assignmentId, targetId, dueMonth }) {
  if (assignmentId) {
    const assignment = ledger.planIndex.assignments.findLast(({ id }) => id === assignmentId);
    return assignment ? getAssignmentCommitment(ledger, assignment) : null;
  }

  const target = ledger.targetsById.get(targetId);
  if (!target) return null;
  return dueMonth ? getObligation(ledger, target, dueMonth) : createUnplannedExtra(target);
}

/** Returns the query for which `findCommitment` returns the commitment of a payment or skip. */
export function getCommitmentQuery({ targetId, dueMonth, commitmentId }) {
  return { targetId, dueMonth, assignmentId: dueMonth ? null : commitmentId };
}
