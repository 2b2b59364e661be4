import { useTranslation } from 'react-i18next';

import { getMinorUnitScale } from '../../../domain/currencies';
import { calculateSavings, roundEstimate } from '../../../domain/payoff/comparison';
import { useFormat } from '../../../hooks/useFormat';

const STRATEGY_NAME_KEYS = {
  avalanche: 'forecast.strategies.avalanche',
  snowball: 'forecast.strategies.snowball',
  minimumsOnly: 'forecast.strategies.minimumsOnly',
};
const UNPAID_OUTCOME_KEYS = {
  nonAmortizing: 'forecast.outcomes.nonAmortizing',
  exceedsHorizon: 'forecast.outcomes.exceedsHorizon',
};

/** Returns the user's words for strategies, forecasts and choices. */
export function useForecastText() {
  const { t } = useTranslation();
  const { currency, formatAmount, formatMonth, formatMonthHeading } = useFormat();
  const scale = getMinorUnitScale(currency);

  function getStrategyName(strategy) {
    return t(STRATEGY_NAME_KEYS[strategy]);
  }

  function formatEstimate(amount) {
    return formatAmount(roundEstimate(amount, scale));
  }

  /** The result of `calculateSavings`, rounded as `formatEstimate` rounds. */
  function estimateSavings(forecast, baseline) {
    return calculateSavings(forecast, baseline, scale);
  }

  /** "June 2029", or why there is no date. `monthStyle` is that of `formatMonth`. */
  function describeDate({ outcome, debtFreeMonth }, monthStyle) {
    return outcome === 'paidOff' ? formatMonth(debtFreeMonth, monthStyle) : t(UNPAID_OUTCOME_KEYS[outcome]);
  }

  /** Like `describeDate`, capitalized in every language. */
  function describeDateHeading({ outcome, debtFreeMonth }) {
    return outcome === 'paidOff' ? formatMonthHeading(debtFreeMonth) : t(UNPAID_OUTCOME_KEYS[outcome]);
  }

  /** "29 months", or why there is no end. */
  function describeDuration({ outcome, monthCount }) {
    return outcome === 'paidOff'
      ? t('forecast.months', { count: monthCount })
      : t(UNPAID_OUTCOME_KEYS[outcome]);
  }

  /** "$3,689 interest", or `null` for a forecast that does not pay off. */
  function describeInterest({ totalInterest }) {
    return totalInterest === null ? null : t('forecast.interest', { amount: formatEstimate(totalInterest) });
  }

  /** "29 months · $3,689 interest". */
  function describeResult(forecast) {
    return [describeDuration(forecast), describeInterest(forecast)].filter(Boolean).join(' · ');
  }

  /** "Avalanche · $300 extra a month · 1 lump sum". */
  function describeChoices({ strategy, extraMonthly, lumpSums }) {
    const parts = [
      getStrategyName(strategy),
      t('forecast.extraPerMonth', { amount: formatAmount(extraMonthly) }),
    ];
    if (lumpSums.length > 0) parts.push(t('forecast.lumpSums.count', { count: lumpSums.length }));
    return parts.join(' · ');
  }

  return {
    getStrategyName,
    formatEstimate,
    estimateSavings,
    describeDate,
    describeDateHeading,
    describeDuration,
    describeInterest,
    describeResult,
    describeChoices,
  };
}
