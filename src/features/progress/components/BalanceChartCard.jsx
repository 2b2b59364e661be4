import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import LineChart from '../../../components/chart/LineChart';
import LineSwatch from '../../../components/chart/LineSwatch';
import { size, spacing } from '../../../constants/theme';
import { addMonths } from '../../../domain/dates';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useTheme } from '../../../hooks/useTheme';
import { selectBalanceHistory, selectPlannedBalances } from '../../../store/selectors/progress';

/** The total by month against the chosen plan. Renders nothing while there is only a flat line to draw. */
export default function BalanceChartCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount, formatMonth } = useFormat();
  const history = usePlan(selectBalanceHistory);
  const plannedBalances = usePlan(selectPlannedBalances);
  const hasBalanceChanged = history.amounts.some((amount) => amount !== history.amounts[0]);
  if (!hasBalanceChanged && !plannedBalances) return null;

  const series = [
    {
      ...history,
      key: 'actual',
      label: t('progress.chart.balance'),
      color: 'chartPrimary',
      isEmphasized: true,
    },
  ];
  if (plannedBalances) {
    series.push({
      ...plannedBalances,
      key: 'plan',
      label: t('progress.chart.plan'),
      color: 'chartBaseline',
      isDashed: true,
    });
  }
  const summary = t('progress.chart.summary', {
    startAmount: formatAmount(history.amounts[0]),
    startMonth: formatMonth(addMonths(history.startMonth, 1)),
    amount: formatAmount(history.amounts.at(-1)),
  });

  return (
    <Card style={styles.card}>
      {/* The last series is drawn on top. */}
      <LineChart label={summary} series={[...series].reverse()} />
      <View style={[styles.legend, { borderTopColor: colors.divider }]}>
        {series.map(({ key, label, color, isDashed }) => (
          <View key={key} style={styles.legendItem}>
            <LineSwatch color={color} isDashed={isDashed} />
            <AppText variant="footnote" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: size.divider,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
