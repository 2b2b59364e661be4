import { countCustomBuckets, getExceededFreeLimit, getRemainingAmount } from './bucketRules';

const STARTER = { id: 'starter', kind: 'spending', isStarter: true };
const GOAL = { id: 'goal', kind: 'goal' };
const ARCHIVED = { id: 'archived', kind: 'spending', archived: true };
const ARCHIVED_STARTER = { ...ARCHIVED, id: 'archived-starter', isStarter: true };
const CUSTOM_BUCKETS = Array.from({ length: 5 }, (_, index) => ({ id: `custom-${index}`, kind: 'bill' }));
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

test('has nothing remaining once the target is passed', () => {
  expect(getRemainingAmount({ target: 500_00, savedAmount: 600_00 })).toBe(0);
});
