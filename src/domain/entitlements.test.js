import {
  countCustomBuckets,
  getExceededFreeLimit,
  getFeatureAccess,
  getLockedMeetingIds,
  getReadOnlyBucketIds,
  getTier,
} from './entitlements';

function buildRecords(idPrefix, count, fields) {
  return Array.from({ length: count }, (_, index) => ({ id: `${idPrefix}-${index + 1}`, ...fields }));
}

const buildBuckets = (count, fields) => buildRecords('bucket', count, { kind: 'spending', ...fields });
const buildGoals = (count) => buildRecords('goal', count, { kind: 'goal' });
const buildMeetings = (count, fields) => buildRecords('meeting', count, fields);

describe('getTier', () => {
  test('is free for a household that never subscribed', () => {
    expect(getTier({ entitlement: 'free', entitlementExpiresAt: null }, 1000)).toBe('free');
  });

  test('is free when no plan is open', () => {
    expect(getTier(null, 1000)).toBe('free');
  });

  test('is pro until the expiry', () => {
    expect(getTier({ entitlement: 'pro', entitlementExpiresAt: 1000 }, 999)).toBe('pro');
  });

  test('is lapsed at the expiry without a server update', () => {
    expect(getTier({ entitlement: 'pro', entitlementExpiresAt: 1000 }, 1000)).toBe('lapsed');
  });

  test('is lapsed when the server ended Pro and the device clock is behind', () => {
    expect(getTier({ entitlement: 'free', entitlementExpiresAt: 1000 }, 999)).toBe('lapsed');
  });
});

describe('getFeatureAccess', () => {
  test.each([
    ['agreements', 'pro', 'full'],
    ['agreements', 'lapsed', 'readOnly'],
    ['agreements', 'free', 'locked'],
    ['partnerBalance', 'lapsed', 'readOnly'],
    ['progress', 'lapsed', 'readOnly'],
    ['insights', 'lapsed', 'readOnly'],
    ['csvExport', 'lapsed', 'locked'],
  ])('%s on tier %s is %s', (feature, tier, expectedAccess) => {
    expect(getFeatureAccess(feature, tier)).toBe(expectedAccess);
  });
});

describe('free bucket limits', () => {
  const STARTER = { id: 'starter', kind: 'spending', isStarter: true };
  const GOAL = { id: 'goal', kind: 'goal' };
  const ARCHIVED = { id: 'archived', kind: 'spending', archived: true };
  const ARCHIVED_STARTER = { ...ARCHIVED, id: 'archived-starter', isStarter: true };
  const CUSTOM_BUCKETS = buildBuckets(5, { kind: 'bill' });
  const FULL_PLAN = [STARTER, GOAL, ARCHIVED, ARCHIVED_STARTER, ...CUSTOM_BUCKETS];

  test('counts neither starters, goals nor archived buckets as custom', () => {
    expect(countCustomBuckets(FULL_PLAN)).toBe(5);
  });

  test.each([
    ['a new bucket', 'buckets', { kind: 'savings' }],
    ['a new goal', 'goals', { kind: 'goal' }],
    ['a goal that becomes savings', 'buckets', { ...GOAL, kind: 'savings' }],
    ['a starter that becomes a goal', 'goals', { ...STARTER, kind: 'goal' }],
    ['a restored bucket', 'buckets', { ...ARCHIVED, archived: false }],
    ['a restored starter', null, { ...ARCHIVED_STARTER, archived: false }],
    ['a bill that becomes spending', null, { ...CUSTOM_BUCKETS[0], kind: 'spending' }],
    ['an edited goal', null, GOAL],
  ])('in a full free plan, the limit exceeded by %s is %s', (description, expected, bucket) => {
    expect(getExceededFreeLimit(FULL_PLAN, bucket, 'free')).toBe(expected);
  });

  test('exceeds no limit on Pro', () => {
    expect(getExceededFreeLimit(FULL_PLAN, { kind: 'goal' }, 'pro')).toBeNull();
  });

  test('allows a fifth custom bucket', () => {
    expect(getExceededFreeLimit(buildBuckets(4), { kind: 'bill' }, 'free')).toBeNull();
  });

  test('allows the first goal when custom buckets are at their limit', () => {
    expect(getExceededFreeLimit(CUSTOM_BUCKETS, { kind: 'goal' }, 'free')).toBeNull();
  });
});

describe('getReadOnlyBucketIds', () => {
  test('keeps the five oldest custom buckets and the oldest goal editable after a lapse', () => {
    const buckets = [...buildBuckets(6), ...buildGoals(2)];

    expect(getReadOnlyBucketIds(buckets, 'lapsed')).toEqual(new Set(['bucket-6', 'goal-2']));
  });

  test('makes the sixth bucket editable when an older one is archived', () => {
    const [oldestBucket, ...newerBuckets] = buildBuckets(6);
    const buckets = [{ ...oldestBucket, archived: true }, ...newerBuckets];

    expect(getReadOnlyBucketIds(buckets, 'lapsed')).toEqual(new Set());
  });

  test('is empty on Pro', () => {
    expect(getReadOnlyBucketIds(buildBuckets(6), 'pro')).toEqual(new Set());
  });
});

describe('getLockedMeetingIds', () => {
  test('locks all but the last three meetings on the free tier', () => {
    expect(getLockedMeetingIds(buildMeetings(5), 'free')).toEqual(new Set(['meeting-1', 'meeting-2']));
  });

  test('keeps meetings held on Pro readable after a lapse', () => {
    expect(getLockedMeetingIds(buildMeetings(5, { wasHeldOnPro: true }), 'lapsed')).toEqual(new Set());
  });

  test('is empty on Pro', () => {
    expect(getLockedMeetingIds(buildMeetings(5), 'pro')).toEqual(new Set());
  });
});
