import { useTranslation } from 'react-i18next';

import { getMinorUnitScale } from '../../../domain/currencies';
import { useFormat } from '../../../hooks/useFormat';

/** Returns the user's words for strategies, forecasts and choices. */
export function useForecastText() {
  const { t } = useTranslation();
  const { currency, formatAmount, formatMonth, formatMonthHeading } = useFormat();
  const scale = getMinorUnitScale(currency);

  const strategyNames = {
    avalanche: t('forecast.strategies.avalanche'),
    snowball: t('forecast.strategies.snowball'),
    minimumsOnly: t('forecast.strategies.minimumsOnly'),
  };
  const unpaidTexts = {
    nonAmortizing: t('forecast.outcomes.nonAmortizing'),
    exceedsHorizon: t('forecast.outcomes.exceedsHorizon'),
  };

  /** Rounds to whole major units, except where that would hide a small amount. */
  function formatEstimate(amount) {
    return formatAmount(amount < scale ? amount : Math.round(amount / scale) * scale);
  }

  /** "June 2029", or why there is no date. `monthStyle` is that of `formatMonth`. */
  function describeDate({ outcome, debtFreeMonth }, monthStyle) {
    return unpaidTexts[outcome] ?? formatMonth(debtFreeMonth, monthStyle);
  }

  /** Like `describeDate`, capitalized in every language. */
  function describeDateHeading({ outcome, debtFreeMonth }) {
    return unpaidTexts[outcome] ?? formatMonthHeading(debtFreeMonth);
  }

  /** "29 months", or why there is no end. */
  function describeDuration({ outcome, monthCount }) {
    return unpaidTexts[outcome] ?? t('forecast.months', { count: monthCount });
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
      strategyNames[strategy],
      t('forecast.extraPerMonth', { amount: formatAmount(extraMonthly) }),
    ];
    if (lumpSums.length > 0) parts.push(t('forecast.lumpSums.count', { count: lumpSums.length }));
    return parts.join(' · ');
  }

  return {
    strategyNames,
    formatEstimate,
    describeDate,
    describeDateHeading,
    describeDuration,
    describeInterest,
    describeResult,
    describeChoices,
  };
}
