import { groupBy, sumBy } from '../arrays';
import { combineLines } from '../ledger/lines';
import { summarizePaycheck } from '../ledger/paycheckSummary';

// Both members can be paid on one date, and extra pay can arrive between two paydays.
function listPeriodPaychecks(plannedPaychecks) {
  const { date, nextPayday } = plannedPaychecks.at(-1);
  return plannedPaychecks.filter(
    (paycheck) => paycheck.date === date || (nextPayday !== null && paycheck.nextPayday === nextPayday),
  );
}

/**
 * Totals the bucket lines of the latest paycheck and of the others in its pay period. Returns `null` before the
 * first paycheck, and otherwise:
 * - `paycheckCount`, `startDate` (of the first of them), `nextPayday` (may be `null`) and `plannedTotal`.
 * - `totalsByBucketId`: a Map to `{ planned, actual, openAmount, skippedAmount, status, lines }`.
 */
export function summarizeBucketPlan(ledger) {
  const { plannedPaychecks } = ledger.planIndex;
  if (plannedPaychecks.length === 0) return null;

  const paychecks = listPeriodPaychecks(plannedPaychecks);
  const bucketLines = paychecks
    .flatMap(({ id }) => summarizePaycheck(ledger, id).lines)
    .filter((line) => line.targetType === 'bucket');
  const totalsByBucketId = new Map();
  for (const [bucketId, lines] of groupBy(bucketLines, (line) => line.targetId)) {
    totalsByBucketId.set(bucketId, { ...combineLines(lines), lines });
  }

  return {
    paycheckCount: paychecks.length,
    startDate: paychecks[0].date,
    nextPayday: paychecks.at(-1).nextPayday,
    plannedTotal: sumBy(bucketLines, 'planned'),
    totalsByBucketId,
  };
}
