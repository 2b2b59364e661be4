import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import LineChart from '../../../components/chart/LineChart';
import LineSwatch from '../../../components/chart/LineSwatch';
import { size, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../hooks/useTheme';
import { buildStrategySeries, STRATEGY_COLORS } from '../chartSeries';
import { useForecastText } from '../hooks/useForecastText';

const BaselineLegend = memo(function BaselineLegend({ forecast }) {
  const { colors } = useTheme();
  const { getStrategyName, describeResult } = useForecastText();

  return (
    <View accessible style={[styles.baseline, { borderTopColor: colors.divider }]}>
      <View style={styles.legend}>
        <LineSwatch color={STRATEGY_COLORS.minimumsOnly} isDashed />
        <AppText variant="footnote" color="textSecondary">
          {getStrategyName('minimumsOnly')}
        </AppText>
      </View>
      <AppText variant="footnote" color="textSecondary">
        {describeResult(forecast)}
      </AppText>
    </View>
  );
});

/** The total balance under each strategy, above the result of paying only the minimums. */
export default function StrategyChartCard({ input, comparison }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { getStrategyName, describeDate } = useForecastText();
  const { avalanche, snowball, minimumsOnly } = comparison.forecasts;

  const getLineName = (strategy) =>
    comparison.areIdentical ? t('forecast.chart.sharedLine') : getStrategyName(strategy);
  const lineNames = {
    avalanche: getLineName('avalanche'),
    snowball: getLineName('snowball'),
    minimumsOnly: getStrategyName('minimumsOnly'),
  };
  const textAlternative = t('forecast.chart.summary', {
    amount: formatAmount(avalanche.balances[0]),
    avalanche: describeDate(avalanche),
    snowball: describeDate(snowball),
    minimumsOnly: describeDate(minimumsOnly),
  });

  return (
    <Card style={styles.card}>
      <LineChart
        label={textAlternative}
        series={buildStrategySeries(comparison.forecasts, input, lineNames)}
        height={172}
        hasLineLabels
      />
      <BaselineLegend forecast={minimumsOnly} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  baseline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm + spacing.xxs,
    borderTopWidth: size.divider,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
});
