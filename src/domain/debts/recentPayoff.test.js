import { findRecentPayoff } from './recentPayoff';

const TODAY = '2027-03-10';

const buildPayoff = (fields) => ({ isPaidOff: true, paidOffAmount: 500_00, asOfDate: TODAY, ...fields });

test('finds the latest payoff of the last 7 days', () => {
  const debts = [buildPayoff({ asOfDate: '2027-03-08' }), buildPayoff({ asOfDate: '2027-03-03' })];

  expect(findRecentPayoff(debts, TODAY)).toBe(debts[0]);
});

test('ignores a payoff of 8 days ago', () => {
  expect(findRecentPayoff([buildPayoff({ asOfDate: '2027-03-02' })], TODAY)).toBeNull();
});

test('ignores a debt that never had a balance', () => {
  expect(findRecentPayoff([buildPayoff({ paidOffAmount: 0 })], TODAY)).toBeNull();
});
