import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Banner from '../../../components/feedback/Banner';
import HeroCard from '../../../components/HeroCard';
import { spacing } from '../../../constants/theme';
import { UNPAID_SCHEDULE_YEAR_COUNT } from '../../../domain/payoff/schedule';
import { useForecastText } from '../hooks/useForecastText';

/** The date and totals of `forecast`, or why it has none. */
export default function ScheduleSummary({ forecast }) {
  const { t } = useTranslation();
  const { describeDateHeading } = useForecastText();

  if (forecast.outcome !== 'paidOff') {
    const message = t('forecast.schedule.unpaid', { yearCount: UNPAID_SCHEDULE_YEAR_COUNT });
    return <Banner tone="warning" title={describeDateHeading(forecast)} message={message} />;
  }

  const totals = [
    { label: t('forecast.schedule.balance'), amount: forecast.balances[0] },
    { label: t('forecast.schedule.totalInterest'), amount: forecast.totalInterest },
    { label: t('forecast.schedule.totalPaid'), amount: forecast.balances[0] + forecast.totalInterest },
  ];

  return (
    <HeroCard>
      <AppText variant="footnote" color="onHeroSecondary">
        {t('forecast.hero.label')}
      </AppText>
      <AppText variant="title" color="onHero">
        {describeDateHeading(forecast)}
      </AppText>
      <View style={styles.totals}>
        {totals.map(({ label, amount }) => (
          <View key={label} accessible style={styles.total}>
            <AppText variant="footnote" color="onHeroSecondary">
              {label}
            </AppText>
            <Amount amount={amount} color="onHero" />
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingTop: spacing.lg },
  total: { flexGrow: 1 },
});
