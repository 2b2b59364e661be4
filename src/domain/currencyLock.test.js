import { createEmptyRecords } from './collections';
import { isCurrencyLocked } from './currencyLock';

test('leaves the currency open while the buckets and profiles hold no amount', () => {
  const buckets = [{ amount: null, target: null, recurring: null }];
  const profiles = [{ paySchedule: null }];

  expect(isCurrencyLocked({ ...createEmptyRecords(), buckets, profiles })).toBe(false);
});

test.each([
  ['an archived debt', { debts: [{ archived: true }] }],
  ['a paycheck', { paychecks: [{ amount: 1000_00 }] }],
  ['a bill', { buckets: [{ amount: 90_00 }] }],
  ['a savings target', { buckets: [{ target: 500_00 }] }],
  ['a recurring amount', { buckets: [{ recurring: { amount: 50_00 } }] }],
  ['expected pay', { profiles: [{ paySchedule: { expectedAmount: 2000_00 } }] }],
])('locks the currency of a plan with %s', (_description, records) => {
  expect(isCurrencyLocked({ ...createEmptyRecords(), ...records })).toBe(true);
});
