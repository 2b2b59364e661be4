import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import LineChart from '../../../components/chart/LineChart';
import LineSwatch from '../../../components/chart/LineSwatch';
import TextSlot from '../../../components/TextSlot';
import { size, spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { usePlan } from '../../../hooks/usePlan';
import { useTheme } from '../../../hooks/useTheme';
import { selectForecastStartMonth } from '../../../store/selectors/forecast';
import { buildForecastSeries } from '../chartSeries';
import { useForecastText } from '../hooks/useForecastText';

/** Charts one or two `scenarios` of `selectScenarioForecasts`, the last emphasized, above their results. */
export default function ScenarioChartCard({ scenarios }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { describeDate, describeInterest, estimateSavings, formatEstimate } = useForecastText();
  const startMonth = usePlan(selectForecastStartMonth);
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const isRow = !isLargeText && !isNarrowWindow;

  const lines = scenarios.map(({ id, name, forecast }, index) => {
    const isEmphasized = index === scenarios.length - 1;
    return {
      key: id,
      label: name,
      color: isEmphasized ? 'chartPrimary' : 'chartSecondary',
      isEmphasized,
      forecast,
    };
  });
  const lineSummaries = lines.map(({ label, forecast }) =>
    t('forecast.scenarios.lineSummary', { name: label, date: describeDate(forecast) }),
  );

  function listAdvantages(forecast) {
    const otherLine = lines.find((line) => line.forecast !== forecast);
    const savings = otherLine && estimateSavings(forecast, otherLine.forecast);
    if (!savings) return [];

    return [
      savings.monthCount > 0 && t('forecast.scenarios.sooner', { count: savings.monthCount }),
      savings.interest > 0 && t('forecast.scenarios.saves', { amount: formatEstimate(savings.interest) }),
    ].filter(Boolean);
  }

  return (
    <Card style={styles.card}>
      <LineChart
        label={[t('forecast.scenarios.chart'), ...lineSummaries].join(' ')}
        series={buildForecastSeries(lines, startMonth)}
      />
      <View style={[styles.results, isRow && styles.row, { borderTopColor: colors.divider }]}>
        {lines.map(({ key, label, color, forecast }) => (
          <View key={key} accessible style={[styles.result, isRow && styles.equalWidth]}>
            <View style={[styles.row, styles.legend]}>
              <LineSwatch color={color} />
              <AppText variant="footnoteStrong" maxLineCount={2} style={styles.equalWidth}>
                {label}
              </AppText>
            </View>
            <View>
              <AppText variant={forecast.outcome === 'paidOff' ? 'heading' : 'label'}>
                {describeDate(forecast, 'short')}
              </AppText>
              <TextSlot variant="footnote" color="textSecondary">
                {describeInterest(forecast)}
              </TextSlot>
            </View>
            {listAdvantages(forecast).map((advantage) => (
              <Badge key={advantage} label={advantage} style={styles.badge} />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  results: { gap: spacing.lg, paddingTop: spacing.md, borderTopWidth: size.divider },
  result: { gap: spacing.xs },
  legend: { alignItems: 'center', gap: spacing.xs + spacing.xxs },
  badge: { alignSelf: 'flex-start' },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
});
