/** Item counts of the free tier. Starter buckets do not count as custom buckets. */
export const FREE_LIMITS = { customBuckets: 5, goals: 1, meetings: 3 };

/** Every Pro feature. `benefit` is the Paywall row that describes it. */
export const PRO_FEATURES = {
  forecast: { benefit: 'payoff', isReadableAfterLapse: true },
  promotions: { benefit: 'payoff', isReadableAfterLapse: false },
  progress: { benefit: 'payoff', isReadableAfterLapse: true },
  insights: { benefit: 'payoff', isReadableAfterLapse: true },
  agreements: { benefit: 'fairness', isReadableAfterLapse: true },
  partnerBalance: { benefit: 'fairness', isReadableAfterLapse: true },
  questions: { benefit: 'conversations', isReadableAfterLapse: true },
  meetingHistory: { benefit: 'conversations', isReadableAfterLapse: false },
  buckets: { benefit: 'planning', isReadableAfterLapse: false },
  goals: { benefit: 'planning', isReadableAfterLapse: false },
  recurring: { benefit: 'planning', isReadableAfterLapse: false },
  homeCards: { benefit: 'planning', isReadableAfterLapse: false },
  csvExport: { benefit: 'planning', isReadableAfterLapse: false },
};

/**
 * Returns 'pro', 'lapsed' or 'free' (never subscribed). The expiry is compared with `currentTime` (ms), so a
 * cached `household` stays Pro offline until then.
 */
export function getTier(household, currentTime) {
  if (!household?.entitlementExpiresAt) {
    return 'free';
  }
  const isActive = household.entitlement === 'pro' && currentTime < household.entitlementExpiresAt;
  return isActive ? 'pro' : 'lapsed';
}

/** Returns 'full', 'readOnly' or 'locked'. `feature` is a key of `PRO_FEATURES`. */
export function getFeatureAccess(feature, tier) {
  const { isReadableAfterLapse } = PRO_FEATURES[feature];
  if (tier === 'pro') {
    return 'full';
  }
  return tier === 'lapsed' && isReadableAfterLapse ? 'readOnly' : 'locked';
}

/** Returns the free limit toward which a bucket counts: 'buckets', 'goals' or `null`. */
function getFreeLimit({ kind, isStarter, archived }) {
  if (archived) return null;
  if (kind === 'goal') return 'goals';
  return isStarter ? null : 'buckets';
}

function listCountedBuckets(buckets, limit) {
  return buckets.filter((bucket) => getFreeLimit(bucket) === limit);
}

export function countCustomBuckets(buckets) {
  return listCountedBuckets(buckets, 'buckets').length;
}

/**
 * Returns the free limit ('buckets' or 'goals', a key of `PRO_FEATURES`) that saving `bucket` would exceed,
 * or `null`. `bucket` is a new one, or one of `buckets` with its edit or restoration applied.
 */
export function getExceededFreeLimit(buckets, bucket, tier) {
  const limit = getFreeLimit(bucket);
  if (tier === 'pro' || limit === null) return null;

  const countedBuckets = listCountedBuckets(buckets, limit);
  const isAlreadyCounted = countedBuckets.some(({ id }) => id === bucket.id);
  const maxCount = limit === 'goals' ? FREE_LIMITS.goals : FREE_LIMITS.customBuckets;
  return isAlreadyCounted || countedBuckets.length < maxCount ? null : limit;
}

/** Returns the ids of the custom buckets and goals beyond the free limits. `buckets` is ordered oldest first. */
export function getReadOnlyBucketIds(buckets, tier) {
  if (tier === 'pro') {
    return new Set();
  }
  const excessBuckets = listCountedBuckets(buckets, 'buckets').slice(FREE_LIMITS.customBuckets);
  const excessGoals = listCountedBuckets(buckets, 'goals').slice(FREE_LIMITS.goals);
  return new Set([...excessBuckets, ...excessGoals].map((bucket) => bucket.id));
}

/**
 * Returns the ids of the meetings that `tier` cannot open. `meetings` holds finished meetings, oldest first.
 * A meeting saved with `wasHeldOnPro` is never locked.
 */
export function getLockedMeetingIds(meetings, tier) {
  if (tier === 'pro') {
    return new Set();
  }
  const olderMeetings = meetings.slice(0, -FREE_LIMITS.meetings);
  return new Set(olderMeetings.filter((meeting) => !meeting.wasHeldOnPro).map((meeting) => meeting.id));
}
