import { sumBy } from '../arrays';
import { listPaycheckLines } from '../ledger/paycheckSummary';
import { listAssignments } from '../ledger/planIndex';
import { createPlanLine, getLineKey } from './planLines';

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

// A saved line that the planner no longer offers, such as one to a deleted debt, keeps its closed part.
function createClosedLine({
  target,
  kind,
  dueMonth,
  dueDate,
  occurrenceDate,
  commitment,
  planned,
  openAmount,
}) {
  return createPlanLine(target, {
    kind,
    dueMonth,
    dueDate,
    occurrenceDate,
    obligationAmount: commitment.originalAmount,
    defaultAmount: planned - openAmount,
  });
}

function restorePlannedAmounts(lines, savedLines) {
  const savedLinesByKey = indexByLineKey(savedLines);
  const offeredKeys = new Set(lines.map((line) => line.key));

  const offeredLines = lines.map((line) => {
    const savedAmount = savedLinesByKey.get(line.key)?.planned;
    const newLineAmount = line.kind === 'protected' ? line.requiredAmount : 0;
    return { ...line, defaultAmount: savedAmount ?? newLineAmount };
  });
  const closedLines = savedLines
    .map(createClosedLine)
    .filter((line) => !offeredKeys.has(line.key) && line.defaultAmount > 0);
  return [...offeredLines, ...closedLines];
}

function isPastPeriod({ plannedPaychecks }, paycheck, { date, nextPayday }) {
  const isSavedPeriod = paycheck.date === date && paycheck.nextPayday === nextPayday;
  return isSavedPeriod && plannedPaychecks.at(-1) !== paycheck;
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
    return restoreDraftAmounts(lines, listAssignments(paycheck, ledger.planIndex.assignmentsById));
  }

  const savedLines = listPaycheckLines(ledger, paycheck);
  if (!isPastPeriod(ledger.planIndex, paycheck, period)) return restorePlannedAmounts(lines, savedLines);

  const restoredLines = restorePlannedAmounts(limitToSavedRequirements(lines, savedLines), savedLines);
  return limitToSavedCoverage(restoredLines, paycheck);
}
