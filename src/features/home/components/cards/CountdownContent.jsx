import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import { radius, spacing } from '../../../../constants/theme';
import { useFormat } from '../../../../hooks/useFormat';
import { usePlan } from '../../../../hooks/usePlan';
import { useTheme } from '../../../../hooks/useTheme';
import { selectDebtTotals } from '../../../../store/selectors/debts';
import { selectPlanForecast } from '../../../../store/selectors/forecast';
import CardMessage from './CardMessage';

const MONTHS_PER_YEAR = 12;
const UNPAID_TITLE_KEYS = {
  nonAmortizing: 'forecast.outcomes.nonAmortizing',
  exceedsHorizon: 'forecast.outcomes.exceedsHorizon',
};

function CountTile({ count, unit }) {
  const { colors } = useTheme();
  if (count === 0) return null;

  return (
    <View style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
      <AppText variant="heading" color="primaryText">
        {count}
      </AppText>
      <AppText variant="caption" color="primaryText">
        {unit}
      </AppText>
    </View>
  );
}

export default function CountdownContent() {
  const { t } = useTranslation();
  const { formatMonthHeading } = useFormat();
  const forecast = usePlan(selectPlanForecast);
  const { balance } = usePlan(selectDebtTotals);

  if (balance === 0) {
    return (
      <CardMessage title={t('home.cards.countdown.zero')} message={t('home.cards.countdown.zeroHint')} />
    );
  }
  if (!forecast) {
    return (
      <CardMessage title={t('home.cards.countdown.noPlan')} message={t('home.cards.countdown.noPlanHint')} />
    );
  }
  if (forecast.outcome !== 'paidOff') {
    return (
      <CardMessage
        title={t(UNPAID_TITLE_KEYS[forecast.outcome])}
        message={t('home.cards.countdown.unpaidHint')}
      />
    );
  }

  const yearCount = Math.floor(forecast.monthCount / MONTHS_PER_YEAR);
  const monthCount = forecast.monthCount % MONTHS_PER_YEAR;

  return (
    <View style={styles.content}>
      <View style={styles.text}>
        <AppText variant="heading">{formatMonthHeading(forecast.debtFreeMonth)}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {t('home.cards.countdown.estimate')}
        </AppText>
      </View>
      <View style={styles.tiles}>
        <CountTile count={yearCount} unit={t('home.cards.countdown.years', { count: yearCount })} />
        <CountTile count={monthCount} unit={t('home.cards.countdown.months', { count: monthCount })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  // With less than `flexBasis` left for the text, the tiles wrap below it and fill their line.
  text: { flexGrow: 100, flexShrink: 1, flexBasis: 160, gap: spacing.xxs },
  tiles: { flexGrow: 1, flexDirection: 'row', gap: 6 },
  tile: { flexGrow: 1, minWidth: 60, alignItems: 'center', padding: spacing.sm, borderRadius: radius.md },
});
