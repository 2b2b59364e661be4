/** Item counts of the free tier. Starter buckets do not count as custom buckets. */
export const FREE_LIMITS = { customBuckets: 5, goals: 1, meetings: 3 };

/**
 * Every Pro feature. `benefit` is the Paywall row that describes it. A feature with `hasSavedData` opens
 * read-only after a lapse.
 */
export const PRO_FEATURES = {
  forecast: { benefit: 'payoff', hasSavedData: true },
  progress: { benefit: 'payoff', hasSavedData: false },
  insights: { benefit: 'payoff', hasSavedData: false },
  agreements: { benefit: 'fairness', hasSavedData: true },
  partnerBalance: { benefit: 'fairness', hasSavedData: true },
  questions: { benefit: 'conversations', hasSavedData: true },
  meetingHistory: { benefit: 'conversations', hasSavedData: false },
  buckets: { benefit: 'planning', hasSavedData: false },
  goals: { benefit: 'planning', hasSavedData: false },
  recurring: { benefit: 'planning', hasSavedData: false },
  homeCards: { benefit: 'planning', hasSavedData: false },
  csvExport: { benefit: 'planning', hasSavedData: false },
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
  const { hasSavedData } = PRO_FEATURES[feature];
  if (tier === 'pro') {
    return 'full';
  }
  return tier === 'lapsed' && hasSavedData ? 'readOnly' : 'locked';
}

function listGoals(buckets) {
  return buckets.filter((bucket) => !bucket.archived && bucket.kind === 'goal');
}

function listCustomBuckets(buckets) {
  return buckets.filter((bucket) => !bucket.archived && bucket.kind !== 'goal' && !bucket.isStarter);
}

/** Whether `tier` allows one more unarchived bucket of `kind`. */
export function canAddBucket(buckets, kind, tier) {
  if (tier === 'pro') {
    return true;
  }
  if (kind === 'goal') {
    return listGoals(buckets).length < FREE_LIMITS.goals;
  }
  return listCustomBuckets(buckets).length < FREE_LIMITS.customBuckets;
}

/** Returns the ids of the custom buckets and goals beyond the free limits. `buckets` is ordered oldest first. */
export function getReadOnlyBucketIds(buckets, tier) {
  if (tier === 'pro') {
    return new Set();
  }
  const excessBuckets = listCustomBuckets(buckets).slice(FREE_LIMITS.customBuckets);
  const excessGoals = listGoals(buckets).slice(FREE_LIMITS.goals);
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
