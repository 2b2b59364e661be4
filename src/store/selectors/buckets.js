// `summarizeBuckets` documents the shape of a bucket summary.

import { createSelector } from 'reselect';

import { listBucketHistory, summarizeBuckets } from '../../domain/buckets/bucketSummary';
import { selectPaymentIndex } from './payments';

/** Every bucket summary, archived ones included, by kind and then age. */
export const selectAllBuckets = createSelector(
  [(state) => state.records.buckets, selectPaymentIndex],
  summarizeBuckets,
);

/** The buckets that are not archived. */
export const selectBuckets = createSelector([selectAllBuckets], (buckets) =>
  buckets.filter((bucket) => !bucket.archived),
);

export const selectArchivedBuckets = createSelector([selectAllBuckets], (buckets) =>
  buckets.filter((bucket) => bucket.archived),
);

export function selectBucket(state, bucketId) {
  return selectAllBuckets(state).find((bucket) => bucket.id === bucketId) ?? null;
}

/** `(state, bucketId)`: the bucket's payments, skips and withdrawals, newest first. */
export const selectBucketHistory = createSelector(
  [selectPaymentIndex, (state, bucketId) => bucketId],
  listBucketHistory,
);
