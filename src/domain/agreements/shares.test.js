import { calculateIncomeShare, estimateMonthlyIncome, parseShare } from './shares';

test.each([
  ['60', 60],
  [' 60 % ', 60],
  ['60,0', 60],
  ['0', 0],
  ['100', 100],
])('parses the share "%s"', (text, expectedShare) => {
  expect(parseShare(text)).toBe(expectedShare);
});

test.each(['', '101', '-5', '33.3', 'half'])('rejects the share "%s"', (text) => {
  expect(parseShare(text)).toBeNull();
});

test('averages biweekly pay over 26 paydays', () => {
  expect(estimateMonthlyIncome({ frequency: 'biweekly', expectedAmount: 1200_00 })).toBe(2600_00);
});

test('rounds an income share to a whole percentage', () => {
  expect(calculateIncomeShare(2000_00, 1000_00)).toBe(67);
});

test('has no income share when both incomes are 0', () => {
  expect(calculateIncomeShare(0, 0)).toBeNull();
});
