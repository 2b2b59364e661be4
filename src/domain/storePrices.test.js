import { getAnnualSavingsPercent, getMonthlyEquivalent, splitDisplayPrice } from './storePrices';

test('converts an annual price in micros to major units a month', () => {
  expect(getMonthlyEquivalent(54_000_000)).toBe(4.5);
});

test('rounds the annual saving down', () => {
  expect(getAnnualSavingsPercent(60_100_000, 10_000_000)).toBe(49);
});

test('reports no saving when the annual plan costs more', () => {
  expect(getAnnualSavingsPercent(130_000_000, 10_000_000)).toBe(0);
});

test.each([
  ['$49.99', { leading: '$49', fraction: '.99', trailing: '' }],
  ['1.049,99 kr.', { leading: '1.049', fraction: ',99', trailing: ' kr.' }],
  ['¥7,500', { leading: '¥7,500', fraction: '', trailing: '' }],
])('splits the store price %s', (displayPrice, expectedParts) => {
  expect(splitDisplayPrice(displayPrice)).toEqual(expectedParts);
});
