import { Trans, useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import { STRATEGIES } from '../../../domain/forecast';
import { useFormat } from '../../../hooks/useFormat';
import { useForecastText } from '../hooks/useForecastText';

/** One sentence on how avalanche and snowball differ in `comparison`. */
export default function ComparisonSummary({ debtCount, comparison }) {
  const { t } = useTranslation();
  const { getStrategyName, estimateSavings, formatEstimate } = useForecastText();
  const { areAmountsHidden } = useFormat();
  const { forecasts, areIdentical } = comparison;

  function renderSentence() {
    if (debtCount === 1) return t('forecast.summary.oneDebt');

    const paidStrategies = STRATEGIES.filter((strategy) => forecasts[strategy].outcome === 'paidOff');
    if (paidStrategies.length === 0) return t('forecast.summary.neitherPaysOff');
    if (paidStrategies.length === 1) {
      return t('forecast.summary.onePaysOff', { strategy: getStrategyName(paidStrategies[0]) });
    }
    if (areIdentical) return t('forecast.summary.identical');

    const difference = estimateSavings(forecasts.avalanche, forecasts.snowball).interest;
    if (difference === 0) return t('forecast.summary.sameCost');

    const strategy = getStrategyName(difference > 0 ? 'avalanche' : 'snowball');
    if (areAmountsHidden) return t('forecast.summary.cheaperWithoutAmount', { strategy });
    return (
      <Trans
        i18nKey="forecast.summary.cheaper"
        values={{ strategy, amount: formatEstimate(Math.abs(difference)) }}
        components={{ amount: <AppText variant="footnoteStrong" /> }}
      />
    );
  }

  return (
    <AppText variant="footnote" color="textSecondary" align="center">
      {renderSentence()}
    </AppText>
  );
}
