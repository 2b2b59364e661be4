import { sumBy } from '../arrays';
import { listPaycheckLines } from '../ledger/paycheckSummary';
import { listAssignments } from '../ledger/planIndex';
import { createPlanLine, getLineFunding, getLineKey } from './planLines';

function indexByLineKey(items) {
  return new Map(items.map((item) => [getLineKey(item), item]));
}

// A draft funds nothing, so another paycheck may have changed what a line requires. Such a line starts anew.
function restoreDraftAmounts(lines, assignments) {
  const assignmentsByKey = indexByLineKey(assignments);
  return lines.map((line) => {
    const assignment = assignmentsByKey.get(line.key);
    const isCurrent = assignment?.requiredAmount === line.requiredAmount;
    return isCurrent ? { ...line, defaultAmount: assignment.planned } : line;
  });
}

function getSavedFields({ planned, actual, skippedAmount }) {
  return { defaultAmount: planned, confirmedAmount: actual, isSkipped: skippedAmount > 0 };
}

// A saved line stays when the planner no longer offers it, but the open part of an obligation is freed.
function createRetainedLine(savedLine) {
  const { target, kind, dueMonth, dueDate, occurrenceDate, commitment, planned, openAmount } = savedLine;
  const paidRequirement = Math.min(savedLine.requiredAmount, savedLine.actual, planned);
  return createPlanLine(target, {
    ...getSavedFields(savedLine),
    kind,
    dueMonth,
    dueDate,
    occurrenceDate,
    obligationAmount: commitment.originalAmount,
    requiredAmount: kind === 'protected' ? paidRequirement : 0,
    defaultAmount: dueMonth ? planned - openAmount : planned,
  });
}

function restorePlannedAmounts(lines, savedLines) {
  const savedLinesByKey = indexByLineKey(savedLines);
  const offeredKeys = new Set(lines.map((line) => line.key));

  const offeredLines = lines.map((line) => {
    const savedLine = savedLinesByKey.get(line.key);
    if (savedLine) return { ...line, ...getSavedFields(savedLine) };
    return { ...line, defaultAmount: line.kind === 'protected' ? line.requiredAmount : 0 };
  });
  const retainedLines = savedLines
    .map(createRetainedLine)
    .filter((line) => !offeredKeys.has(line.key) && line.defaultAmount > 0);
  return [...offeredLines, ...retainedLines];
}

function isPastPeriod({ plannedPaychecks }, paycheck, { date, nextPayday }) {
  const isSavedPeriod = paycheck.date === date && paycheck.nextPayday === nextPayday;
  return isSavedPeriod && plannedPaychecks.at(-1) !== paycheck;
}

// A changed due day can move an obligation across the next payday, which would drop its open line.
function restoreSavedKinds(lines, savedLines) {
  const openLines = savedLines.filter((line) => line.isOpen && line.dueMonth);
  return lines.map((line) => {
    const openLine = openLines.find(
      ({ targetId, dueMonth }) => targetId === line.targetId && dueMonth === line.dueMonth,
    );
    if (!openLine) return line;

    const { commitment, paycheckId, kind } = openLine;
    return createPlanLine(line.target, { ...line, kind, ...getLineFunding(commitment, paycheckId, kind) });
  });
}

// A later paycheck protects what has become unfunded since. Requiring it here would reassign spent money.
function limitToSavedRequirements(lines, savedLines) {
  const savedLinesByKey = indexByLineKey(savedLines);
  return lines.map((line) => {
    if (line.kind !== 'protected') return line;
    const savedRequirement = savedLinesByKey.get(line.key)?.requiredAmount ?? 0;
    return { ...line, requiredAmount: Math.min(line.requiredAmount, savedRequirement) };
  });
}

// Later funding can end a past Debt Rescue. Its lines must not then require the money that it kept for buckets.
function limitToSavedCoverage(lines, paycheck) {
  const protectedLines = lines.filter((line) => line.kind === 'protected');
  const hasRescueEnded = paycheck.isRescue && sumBy(protectedLines, 'requiredAmount') <= paycheck.amount;
  if (!hasRescueEnded) return lines;

  return lines.map((line) =>
    line.kind === 'protected'
      ? { ...line, requiredAmount: Math.min(line.requiredAmount, line.defaultAmount) }
      : line,
  );
}

/**
 * Returns the plan `lines` of `period` with the amounts of the draft or planned `paycheck` as their
 * `defaultAmount`.
 */
export function restoreSavedAmounts(ledger, paycheck, period, lines) {
  if (paycheck.status === 'draft') {
    return restoreDraftAmounts(lines, listAssignments(ledger.planIndex, paycheck));
  }

  const savedLines = listPaycheckLines(ledger, paycheck);
  if (!isPastPeriod(ledger.planIndex, paycheck, period)) return restorePlannedAmounts(lines, savedLines);

  const pastLines = limitToSavedRequirements(restoreSavedKinds(lines, savedLines), savedLines);
  return limitToSavedCoverage(restorePlannedAmounts(pastLines, savedLines), paycheck);
}
