import { calculateSavings } from './comparison';

const buildForecast = (values) => ({ outcome: 'paidOff', monthCount: 20, totalInterest: 0, ...values });

test('saves the difference of the rounded totals', () => {
  const forecast = buildForecast({ totalInterest: 3552_60 });
  const baseline = buildForecast({ totalInterest: 3580_40 });

  expect(calculateSavings(forecast, baseline, 100).interest).toBe(27_00);
});

test('has no savings over a baseline that does not pay off', () => {
  expect(calculateSavings(buildForecast(), buildForecast({ outcome: 'nonAmortizing' }), 100)).toBeNull();
});
