import { addMonths } from '../../domain/dates';
import { STRATEGIES } from '../../domain/forecast';
import { haveSameBalances } from '../../domain/payoff/comparison';

/** Keys of the theme's `colors`. */
export const STRATEGY_COLORS = {
  avalanche: 'chartPrimary',
  snowball: 'chartSecondary',
  minimumsOnly: 'chartBaseline',
};

// A long or growing line is cut short, so that it does not flatten the others.
const MAX_BASELINE_SPAN_RATIO = 3;
const MAX_GROWTH_RATIO = 2;
const MIN_SPAN_MONTH_COUNT = 24;
const UNPAID_SPAN_MONTH_COUNT = 120;

function getSpanMonthCount(lines) {
  const monthCounts = lines
    .filter(({ forecast, isDashed }) => !isDashed && forecast.outcome === 'paidOff')
    .map(({ forecast }) => forecast.monthCount);
  if (monthCounts.length === 0) return UNPAID_SPAN_MONTH_COUNT;
  return Math.max(MIN_SPAN_MONTH_COUNT, MAX_BASELINE_SPAN_RATIO * Math.max(...monthCounts));
}

function cropBalances({ outcome, balances }, spanMonthCount) {
  const visibleBalances = balances.slice(0, spanMonthCount + 1);
  if (outcome === 'paidOff') return visibleBalances;

  const overflowIndex = visibleBalances.findIndex((balance) => balance > MAX_GROWTH_RATIO * balances[0]);
  return overflowIndex === -1 ? visibleBalances : visibleBalances.slice(0, overflowIndex);
}

/** Converts `lines`, each a `forecast` with the style props of a `LineChart` series, to series. */
export function buildForecastSeries(lines, startMonth) {
  const spanMonthCount = getSpanMonthCount(lines);
  return lines.map(({ forecast, ...seriesProps }) => ({
    ...seriesProps,
    startMonth: addMonths(startMonth, -1),
    amounts: cropBalances(forecast, spanMonthCount),
  }));
}

/** Returns the series of `forecasts` by strategy. `input.strategy` is on top, and a line that it hides is omitted. */
export function buildStrategySeries(forecasts, input, strategyNames) {
  const otherStrategies = ['minimumsOnly', ...STRATEGIES].filter(
    (strategy) => !haveSameBalances(forecasts[strategy], forecasts[input.strategy]),
  );
  const lines = [...otherStrategies, input.strategy].map((strategy) => ({
    key: strategy,
    label: strategyNames[strategy],
    color: STRATEGY_COLORS[strategy],
    isDashed: strategy === 'minimumsOnly',
    isEmphasized: strategy === input.strategy,
    forecast: forecasts[strategy],
  }));
  return buildForecastSeries(lines, input.startMonth);
}
