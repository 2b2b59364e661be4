// Coordinates are in points from the top left corner of the plot area.

import { addMonths, countMonthsBetween } from '../../domain/dates';
import { roundUpToNiceNumber } from '../../domain/niceNumbers';

const MAX_AMOUNT_INTERVAL_COUNT = 4;
// In minor units. It keeps every tick an integer.
const MIN_AMOUNT_INTERVAL = 100;
const MONTH_INTERVALS = [1, 2, 3, 6, 12, 24, 60, 120, 240];
const MIN_MONTH_TICK_SPACING = 44;
const MIN_PATH_POINT_SPACING = 2;

/** Lists the amounts of the grid lines, from 0 to the first one at or above every amount of `series`. */
export function listAmountTicks(series) {
  const maxAmount = Math.max(...series.map(({ amounts }) => Math.max(...amounts)));
  const interval = roundUpToNiceNumber(Math.max(maxAmount / MAX_AMOUNT_INTERVAL_COUNT, MIN_AMOUNT_INTERVAL));
  const intervalCount = Math.max(1, Math.ceil(maxAmount / interval));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * interval);
}

/** Lists `{ month, x }`, aligned to the calendar so that an interval of 12 months falls on each January. */
export function listMonthTicks({ firstMonth, lastIndex, monthWidth }) {
  const interval =
    MONTH_INTERVALS.find((monthCount) => monthCount * monthWidth >= MIN_MONTH_TICK_SPACING) ??
    MONTH_INTERVALS.at(-1);
  const firstIndex = (interval - (countMonthsBetween('0000-01', firstMonth) % interval)) % interval;

  const ticks = [];
  for (let index = firstIndex; index <= lastIndex; index += interval) {
    ticks.push({ month: addMonths(firstMonth, index), x: index * monthWidth });
  }
  return ticks;
}

// A chart of decades has more months than pixels, so its path skips some. It always keeps both ends.
function formatPath(points, monthWidth) {
  const stride = Math.ceil(MIN_PATH_POINT_SPACING / monthWidth);
  const drawnPoints = points.filter((_, index) => index % stride === 0 || index === points.length - 1);
  return `M${drawnPoints.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/**
 * Scales the `series` of `LineChart` to a plot area whose top edge is `topAmount`. A month's index counts
 * from `firstMonth`. Each of `lines` is its series with `startIndex`, `points` and an SVG `path`.
 */
export function buildChartLayout(series, { width, height, topAmount }) {
  const [firstMonth] = series.map(({ startMonth }) => startMonth).sort();
  const getStartIndex = ({ startMonth }) => countMonthsBetween(firstMonth, startMonth);
  const lastIndex = Math.max(...series.map((item) => getStartIndex(item) + item.amounts.length - 1));
  const monthWidth = width / Math.max(1, lastIndex);

  const lines = series.map((item) => {
    const startIndex = getStartIndex(item);
    const points = item.amounts.map((amount, index) => ({
      x: (startIndex + index) * monthWidth,
      y: height * (1 - amount / topAmount),
    }));
    return { ...item, startIndex, points, path: formatPath(points, monthWidth) };
  });

  return { width, height, firstMonth, lastIndex, monthWidth, lines };
}

/**
 * Returns `{ month, x, entries }` for the month at `monthIndex`, with `{ line, amount, y }` for each line
 * that has a value in it. A line that ends at 0 stays at 0.
 */
export function readChartMonth({ firstMonth, monthWidth, height, lines }, monthIndex) {
  const entries = lines.flatMap((line) => {
    const index = monthIndex - line.startIndex;
    if (index < 0) return [];
    if (index < line.amounts.length) return { line, amount: line.amounts[index], y: line.points[index].y };
    return line.amounts.at(-1) === 0 ? { line, amount: 0, y: height } : [];
  });
  return { month: addMonths(firstMonth, monthIndex), x: monthIndex * monthWidth, entries };
}
