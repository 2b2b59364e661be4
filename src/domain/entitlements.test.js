import {
  canAddBucket,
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
    ['csvExport', 'lapsed', 'locked'],
  ])('%s on tier %s is %s', (feature, tier, expectedAccess) => {
    expect(getFeatureAccess(feature, tier)).toBe(expectedAccess);
  });
});

describe('canAddBucket', () => {
  test('allows a fifth custom bucket on the free tier', () => {
    expect(canAddBucket(buildBuckets(4), 'bill', 'free')).toBe(true);
  });

  test('refuses a sixth custom bucket on the free tier', () => {
    expect(canAddBucket(buildBuckets(5), 'bill', 'free')).toBe(false);
  });

  test('allows a sixth custom bucket on Pro', () => {
    expect(canAddBucket(buildBuckets(5), 'bill', 'pro')).toBe(true);
  });

  test.each([{ isStarter: true }, { archived: true }, { kind: 'goal' }])(
    'does not count %j as a custom bucket',
    (fields) => {
      expect(canAddBucket(buildBuckets(5, fields), 'bill', 'free')).toBe(true);
    },
  );

  test('allows the first goal when custom buckets are at their limit', () => {
    expect(canAddBucket(buildBuckets(5), 'goal', 'free')).toBe(true);
  });

  test('refuses a second goal on the free tier', () => {
    expect(canAddBucket(buildGoals(1), 'goal', 'free')).toBe(false);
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
