import { countCustomBuckets, getExceededFreeLimit } from '../../domain/entitlements';
import { MAX_BUCKET_COUNT, MAX_DEBT_COUNT } from '../../domain/limits';
import { selectBuckets } from './buckets';
import { selectDebts } from './debts';
import { selectTier } from './entitlement';

export const selectIsDebtLimitReached = (state) => selectDebts(state).length >= MAX_DEBT_COUNT;

export const selectIsBucketLimitReached = (state) => selectBuckets(state).length >= MAX_BUCKET_COUNT;

export const selectCustomBucketCount = (state) => countCustomBuckets(state.records.buckets);

/** The free limit that saving `bucket` would exceed: 'buckets', 'goals' or `null`. */
export const selectExceededFreeLimit = (state, bucket) =>
  getExceededFreeLimit(state.records.buckets, bucket, selectTier(state));
