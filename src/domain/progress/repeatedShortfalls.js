import { groupBy, sumBy } from '../arrays';
import { addMonths, getMonth } from '../dates';
import { getDueDate } from '../dueDates';
import { filterPlannedAssignments, getCommitmentId } from '../ledger/planIndex';
import { isEssentialTarget } from '../ledger/targets';

/** The span that is searched, the current month included. */
const SHORTFALL_SPAN_MONTH_COUNT = 6;

const MIN_SHORT_MONTH_COUNT = 2;

/** Lists the planned protected lines that are due in `firstMonth` or later, in the order of their recording. */
function listProtectedLines(planIndex, firstMonth) {
  const lines = planIndex.assignments.filter(
    (assignment) => assignment.kind === 'protected' && assignment.dueMonth >= firstMonth,
  );
  const getCreationTime = (line) => planIndex.paychecksById.get(line.paycheckId).createdAt;
  return filterPlannedAssignments(planIndex, lines).sort(
    (left, right) => getCreationTime(left) - getCreationTime(right),
  );
}

// Of the paychecks that arrived by an obligation's due date, the last one recorded shows what it lacked.
function listShortObligations({ planIndex, targetsById, adjustmentsById, today }) {
  const firstMonth = addMonths(getMonth(today), 1 - SHORTFALL_SPAN_MONTH_COUNT);
  const obligationsById = new Map();

  for (const line of listProtectedLines(planIndex, firstMonth)) {
    const target = targetsById.get(line.targetId);
    if (!target || !isEssentialTarget(target)) continue;

    const obligationId = getCommitmentId(line);
    const paycheck = planIndex.paychecksById.get(line.paycheckId);
    const isDue = !adjustmentsById.get(obligationId)?.isNotDue;
    if (isDue && paycheck.date <= getDueDate(line.dueMonth, target.dueDay)) {
      obligationsById.set(obligationId, { target, shortfall: line.requiredAmount - line.planned });
    }
  }
  return [...obligationsById.values()].filter(({ shortfall }) => shortfall > 0);
}

/** Lists `{ target, monthCount, averageShortfall }` for each Essential that was recently short more than once. */
export function listRepeatedShortfalls(ledger) {
  return [...groupBy(listShortObligations(ledger), ({ target }) => target)]
    .map(([target, obligations]) => ({
      target,
      monthCount: obligations.length,
      averageShortfall: Math.round(sumBy(obligations, 'shortfall') / obligations.length),
    }))
    .filter(({ monthCount }) => monthCount >= MIN_SHORT_MONTH_COUNT);
}
