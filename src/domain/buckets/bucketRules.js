import { canAddBucket } from '../entitlements';

/** Returns the free limit toward which a bucket counts: 'buckets', 'goals' or `null`. */
function getFreeLimit({ kind, isStarter, archived }) {
  if (archived) return null;
  if (kind === 'goal') return 'goals';
  return isStarter ? null : 'buckets';
}

export function countCustomBuckets(buckets) {
  return buckets.filter((bucket) => getFreeLimit(bucket) === 'buckets').length;
}

/**
 * Returns the free limit ('buckets' or 'goals', a key of `PRO_FEATURES`) that saving `bucket` would exceed,
 * or `null`. `bucket` is a new one, or one of `buckets` with its edit or restoration applied.
 */
export function getExceededFreeLimit(buckets, bucket, tier) {
  const limit = getFreeLimit(bucket);
  const isAlreadyCounted = buckets.some(
    (stored) => stored.id === bucket.id && getFreeLimit(stored) === limit,
  );
  return isAlreadyCounted || canAddBucket(buckets, bucket.kind, tier) ? null : limit;
}

/** An Essential bill is protected in every plan, so it takes no recurring amount. */
export function canRecur({ kind, essential }) {
  return kind !== 'bill' || !essential;
}

/** Returns what the summary of a bucket with a `target` still lacks. */
export function getRemainingAmount({ target, savedAmount }) {
  return Math.max(0, target - savedAmount);
}
