import { createSelector } from 'reselect';

import { getReadOnlyBucketIds, getTier } from '../../domain/entitlements';

/** 'pro', 'lapsed' or 'free'. */
export const selectTier = (state) => getTier(state.household, state.currentTime);

export const selectIsPro = (state) => selectTier(state) === 'pro';

/** The members' latest subscription, active or not: `{ subscriberId, store, planId, isTrial, willRenew }`. */
export const selectSubscription = (state) => state.household?.subscription ?? null;

/** A `Set` of the ids of the buckets and goals that can be read and archived but not edited. */
export const selectReadOnlyBucketIds = createSelector(
  [(state) => state.records.buckets, selectTier],
  getReadOnlyBucketIds,
);
