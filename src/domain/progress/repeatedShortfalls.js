import { groupBy, sumBy } from '../arrays';
import { addMonths, getMonth } from '../dates';
import { getDueDate } from '../dueDates';
import { getCommitmentId, listAssignments } from '../ledger/planIndex';
import { isEssentialTarget } from '../ledger/targets';

/** The span that is searched, the current month included. */
const SHORTFALL_SPAN_MONTH_COUNT = 6;

const MIN_SHORT_MONTH_COUNT = 2;

// Of the paychecks that arrived by an obligation's due date, the last one recorded shows what it lacked.
function listShortObligations({ planIndex, targetsById, adjustmentsById, today }) {
  const firstMonth = addMonths(getMonth(today), 1 - SHORTFALL_SPAN_MONTH_COUNT);
  // A paycheck can fund an obligation of the following month.
  const firstPaycheckDate = `${addMonths(firstMonth, -1)}-01`;
  const paychecks = planIndex.plannedPaychecks
    .filter(({ date }) => date >= firstPaycheckDate)
    .sort((left, right) => left.createdAt - right.createdAt);
  const obligationsById = new Map();

  for (const paycheck of paychecks) {
    for (const line of listAssignments(planIndex, paycheck)) {
      if (line.kind !== 'protected' || line.dueMonth < firstMonth) continue;
      const target = targetsById.get(line.targetId);
      if (!target || !isEssentialTarget(target)) continue;

      const obligationId = getCommitmentId(line);
      const isDue = !adjustmentsById.get(obligationId)?.isNotDue;
      if (isDue && paycheck.date <= getDueDate(line.dueMonth, target.dueDay)) {
        obligationsById.set(obligationId, { target, shortfall: line.requiredAmount - line.planned });
      }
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
