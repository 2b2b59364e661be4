import { compareStrategies } from '../../domain/payoff/comparison';
import { buildStrategySeries } from './chartSeries';

function buildSeries(debtValues, extraMonthly) {
  const debts = [{ id: 'card', balance: 1000_00, aprMilliPercent: 0, minimum: 10_00, ...debtValues }];
  const input = { debts, strategy: 'avalanche', extraMonthly, startMonth: '2027-02' };
  return buildStrategySeries(compareStrategies(input).forecasts, input, {});
}

test('omits the lines that the selected strategy hides', () => {
  expect(buildSeries({}, 0).map(({ key }) => key)).toEqual(['avalanche']);
});

test('cuts minimums only at three times the selected strategy’s 10 months', () => {
  const [minimumsOnly] = buildSeries({}, 90_00);

  expect(minimumsOnly.amounts).toHaveLength(1 + 30);
});

test('cuts a growing line before it doubles', () => {
  const [{ amounts }] = buildSeries({ aprMilliPercent: 100_000 }, 0);

  expect(Math.max(...amounts)).toBeLessThanOrEqual(2000_00);
});
