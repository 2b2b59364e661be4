import { createSelector } from 'reselect';

import { summarizeBucketPlan } from '../../domain/buckets/bucketPlan';
import { selectLedger } from './ledger';

/** What the current pay period assigned to buckets, as `summarizeBucketPlan` returns it, or `null`. */
export const selectBucketPlan = createSelector([selectLedger], summarizeBucketPlan);

/** One bucket's totals in `selectBucketPlan`, or `null` when nothing was assigned to it. */
export function selectPlannedTotals(state, bucketId) {
  return selectBucketPlan(state)?.totalsByBucketId.get(bucketId) ?? null;
}
