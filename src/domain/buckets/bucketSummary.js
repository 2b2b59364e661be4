import { compareChronologically } from '../arrays';
import { listTargetEntries } from '../payments/paymentIndex';
import { BUCKET_KINDS, getRecordedKind, isSavingsKind, pickKindFields } from './bucketKinds';

const NO_SAVINGS = { savedAmount: null, depositedAmount: null, withdrawnAmount: null };
const NO_PROGRESS = { progressRatio: null, remainingAmount: null };

function sumSavings(bucket, entries) {
  let depositedAmount = 0;
  let withdrawnAmount = 0;
  entries.forEach((entry) => {
    if (entry.kind === 'withdrawal') withdrawnAmount += entry.amount;
    else if (isSavingsKind(getRecordedKind(entry, bucket))) depositedAmount += entry.amount;
  });
  // Undoing a deposit can leave more withdrawn than deposited.
  return { savedAmount: Math.max(0, depositedAmount - withdrawnAmount), depositedAmount, withdrawnAmount };
}

function getProgress(savedAmount, target) {
  if (!target) return NO_PROGRESS;
  return {
    progressRatio: Math.min(1, savedAmount / target),
    remainingAmount: Math.max(0, target - savedAmount),
  };
}

function summarizeBucket(record, paymentIndex) {
  // Concurrent edits merge field by field, which can leave fields in `record` that contradict its `kind`.
  const bucket = { ...record, ...pickKindFields(record) };
  if (!isSavingsKind(bucket.kind)) return { ...bucket, ...NO_SAVINGS, ...NO_PROGRESS };

  const savings = sumSavings(bucket, listTargetEntries(paymentIndex, bucket.id));
  return { ...bucket, ...savings, ...getProgress(savings.savedAmount, bucket.target) };
}

/**
 * Returns each bucket's record, ordered by kind and then age, with:
 * - `savedAmount`: `depositedAmount` less `withdrawnAmount`. All are `null` for bills and spending.
 * - `progressRatio` (0 to 1) and `remainingAmount`: `savedAmount` against `target`, or `null` without one.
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
