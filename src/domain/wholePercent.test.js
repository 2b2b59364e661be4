import { roundToWholePercent } from './wholePercent';

test.each([
  [0, 0],
  [0.099, 9000],
  [0.29, 29_000],
  [0.999, 99_000],
  [1, 100_000],
])('rounds a ratio of %d to %d milli-percent', (ratio, expected) => {
  expect(roundToWholePercent(ratio)).toBe(expected);
});
