import { compareChronologically, groupBy, sumBy } from '../arrays';
import { combineLines } from '../ledger/lines';
import { listTargetEntries } from '../payments/paymentIndex';
import { BUCKET_KINDS, isSavingsKind } from './bucketKinds';

function calculateSavedAmount(entries) {
  const savedAmount = entries.reduce(
    (total, { kind, amount }) => (kind === 'withdrawal' ? total - amount : total + amount),
    0,
  );
  return Math.max(0, savedAmount);
}

function summarizeBucket(bucket, paymentIndex) {
  if (!isSavingsKind(bucket.kind)) return { ...bucket, savedAmount: null, progressRatio: null };

  const savedAmount = calculateSavedAmount(listTargetEntries(paymentIndex, bucket.id));
  const progressRatio = bucket.target ? Math.min(1, savedAmount / bucket.target) : null;
  return { ...bucket, savedAmount, progressRatio };
}

/**
 * Returns each bucket's record, ordered by kind and then age, with:
 * - `savedAmount`: confirmed payments less withdrawals; `null` for bills and spending.
 * - `progressRatio`: `savedAmount` against `target`, from 0 to 1; `null` without a target.
 */
export function summarizeBuckets(buckets, paymentIndex) {
  return buckets
    .map((bucket) => summarizeBucket(bucket, paymentIndex))
    .sort((left, right) => BUCKET_KINDS.indexOf(left.kind) - BUCKET_KINDS.indexOf(right.kind));
}

/** Lists a bucket's entries (payments, skips and withdrawals), newest first. */
export function listBucketHistory(paymentIndex, bucketId) {
  return [...listTargetEntries(paymentIndex, bucketId)].sort(compareChronologically).reverse();
}

/**
 * Returns `{ paycheck, plannedTotal, totalsByBucketId }` for the bucket lines of the paycheck summary
 * `paycheck`. `totalsByBucketId` is a Map to `{ planned, actual, openAmount, skippedAmount, status, lines }`.
 */
export function summarizeBucketPlan(paycheck) {
  const bucketLines = paycheck.lines.filter((line) => line.targetType === 'bucket');
  const totalsByBucketId = new Map();
  for (const [bucketId, lines] of groupBy(bucketLines, (line) => line.targetId)) {
    totalsByBucketId.set(bucketId, { ...combineLines(lines), lines });
  }
  return { paycheck, plannedTotal: sumBy(bucketLines, 'planned'), totalsByBucketId };
}
