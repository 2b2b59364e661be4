import { findSolePayerId, getDefaultPayerId } from './payers';

test.each([
  [['sam', 'sam'], 'sam'],
  [['sam', 'alex'], null],
  [['both'], null],
  [[], null],
])('the sole payer of payments by %j is %s', (payerIds, expectedPayerId) => {
  const entries = payerIds.map((paidBy) => ({ kind: 'payment', paidBy }));

  expect(findSolePayerId(entries)).toBe(expectedPayerId);
});

test.each([
  ['the earner', 'sam', 'sam'],
  ['the user when no paycheck funds it', null, 'alex'],
  ['the user when the earner has left', 'jo', 'alex'],
])('the default payer is %s', (description, earnerId, expectedPayerId) => {
  expect(getDefaultPayerId({ earnerId }, { memberIds: ['alex', 'sam'], userId: 'alex' })).toBe(
    expectedPayerId,
  );
});
