import fc from 'fast-check';

import { calculateMonthlyInterest, getAprInForce } from './interest';

test('rounds half a minor unit up', () => {
  expect(calculateMonthlyInterest(50, 12_000)).toBe(1);
});

test('equals BigInt arithmetic where the product exceeds 2^53', () => {
  const property = fc.property(fc.bigInt(0n, 10n ** 14n), fc.bigInt(0n, 100_000n), (balance, apr) => {
    const expectedInterest = Number((balance * apr + 600_000n) / 1_200_000n);
    expect(calculateMonthlyInterest(Number(balance), Number(apr))).toBe(expectedInterest);
  });

  fc.assert(property, { seed: 1 });
});

test('applies a promotion through its last month', () => {
  const debt = { aprMilliPercent: 24_000, promotion: { aprMilliPercent: 0, endMonth: '2027-06' } };

  expect([getAprInForce(debt, '2027-06'), getAprInForce(debt, '2027-07')]).toEqual([0, 24_000]);
});
