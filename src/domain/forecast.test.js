import fc from 'fast-check';

import cases from '../../test/cases/forecast.json';
import { sumBy } from './arrays';
import { addMonths } from './dates';
import { forecastPayoff, STRATEGIES } from './forecast';
import { buildPayoffSchedule } from './payoff/schedule';
import { rankDebts } from './payoff/simulation';
import { findRequiredExtra } from './payoff/solver';

const START_MONTH = '2027-02';
const PROPERTY_OPTIONS = { seed: 2027, numRuns: 100 };

const monthArbitrary = fc.nat(120).map((monthCount) => addMonths(START_MONTH, monthCount));
const debtArbitrary = fc.record({
  id: fc.uuid(),
  balance: fc.integer({ min: 1, max: 50_000_00 }),
  aprMilliPercent: fc.nat(36_000),
  minimum: fc.integer({ min: 1, max: 900_00 }),
  promotion: fc.option(fc.record({ aprMilliPercent: fc.nat(5000), endMonth: monthArbitrary })),
});
const inputArbitrary = fc.record({
  debts: fc.uniqueArray(debtArbitrary, { minLength: 1, maxLength: 6, selector: (debt) => debt.id }),
  strategy: fc.constantFrom(...STRATEGIES),
  extraMonthly: fc.nat(2000_00),
  startMonth: fc.constant(START_MONTH),
  lumpSums: fc.array(fc.record({ month: monthArbitrary, amount: fc.nat(9000_00) }), { maxLength: 3 }),
});

function buildDebt(values) {
  return { id: 'card', balance: 1000_00, aprMilliPercent: 0, minimum: 100_00, ...values };
}

function buildInput(values) {
  return { debts: [buildDebt()], strategy: 'avalanche', startMonth: START_MONTH, ...values };
}

describe('forecastPayoff', () => {
  test.each(cases)('$name', ({ input, expected }) => {
    expect(forecastPayoff(input)).toEqual(expect.objectContaining(expected));
  });

  test('lists the total before the first payment and after each month', () => {
    const { balances } = forecastPayoff(buildInput({ extraMonthly: 300_00 }));

    expect(balances).toEqual([1000_00, 600_00, 200_00, 0]);
  });

  test('adds up the lump sums of one month', () => {
    const lumpSum = { month: START_MONTH, amount: 450_00 };

    expect(forecastPayoff(buildInput({ lumpSums: [lumpSum, lumpSum] })).debtFreeMonth).toBe(START_MONTH);
  });

  test('detects a falling total above 2^53', () => {
    const promotion = { aprMilliPercent: 100_000, endMonth: '2070-01' };
    const debts = [buildDebt({ balance: 10_000_000_00, minimum: 1, promotion })];

    expect(forecastPayoff(buildInput({ debts })).outcome).toBe('exceedsHorizon');
  });

  test('pays exactly the principal plus the interest', () => {
    const property = fc.property(inputArbitrary, (input) => {
      const { forecast, months } = buildPayoffSchedule(input);
      fc.pre(forecast.outcome === 'paidOff');

      expect(sumBy(months, 'payment')).toBe(sumBy(input.debts, 'balance') + forecast.totalInterest);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('spends the whole budget in every month but the last', () => {
    const property = fc.property(inputArbitrary, (input) => {
      const { months } = buildPayoffSchedule({ ...input, lumpSums: [] });
      const budget = sumBy(input.debts, 'minimum') + input.extraMonthly;

      expect(months.slice(0, -1).filter(({ payment }) => payment !== budget)).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('moves the snowball to a debt that its own minimum has made the smallest', () => {
    const debts = [
      buildDebt({ id: 'small', minimum: 10_00 }),
      buildDebt({ id: 'fast', balance: 1100_00, minimum: 500_00 }),
    ];

    const forecast = forecastPayoff(buildInput({ debts, strategy: 'snowball', extraMonthly: 100_00 }));

    expect(forecast.payoffMonthByDebtId.fast).toBe('2027-03');
  });
});

describe('rankDebts', () => {
  test.each([
    ['avalanche', 'the lower balance', { balance: 500_00 }],
    ['snowball', 'the higher APR', { aprMilliPercent: 9000 }],
  ])('%s breaks a tie by %s', (strategy, _, values) => {
    const debts = [buildDebt({ id: 'a' }), buildDebt({ id: 'b', ...values })];

    expect(rankDebts(debts, strategy, START_MONTH)[0].id).toBe('b');
  });

  test.each(STRATEGIES)('%s orders equal debts by id', (strategy) => {
    const debts = [buildDebt({ id: 'b' }), buildDebt({ id: 'a' })];

    expect(rankDebts(debts, strategy, START_MONTH)[0].id).toBe('a');
  });
});

describe('findRequiredExtra', () => {
  test('needs a payment of 1,854.03 for 200,000 at 7.5% in 180 months', () => {
    const debts = [buildDebt({ balance: 200_000_00, aprMilliPercent: 7500, minimum: 1000_00 })];

    expect(findRequiredExtra(buildInput({ debts }), addMonths(START_MONTH, 179))).toBe(854_03);
  });

  test('needs no extra when the minimums reach the month', () => {
    expect(findRequiredExtra(buildInput(), '2030-01')).toBe(0);
  });

  test('returns null for a month before the first payment', () => {
    expect(findRequiredExtra(buildInput(), '2027-01')).toBeNull();
  });

  test('reaches the month, which one minor unit less does not', () => {
    const property = fc.property(inputArbitrary, monthArbitrary, (input, targetMonth) => {
      function isMonthReached(extraMonthly) {
        const { outcome, debtFreeMonth } = forecastPayoff({ ...input, extraMonthly });
        return outcome === 'paidOff' && debtFreeMonth <= targetMonth;
      }

      const requiredExtra = findRequiredExtra(input, targetMonth);

      expect(isMonthReached(requiredExtra)).toBe(true);
      expect(requiredExtra > 0 && isMonthReached(requiredExtra - 1)).toBe(false);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
