import { getRemainingAmount } from './bucketRules';

test('has nothing remaining once the target is passed', () => {
  expect(getRemainingAmount({ target: 500_00, savedAmount: 600_00 })).toBe(0);
});
