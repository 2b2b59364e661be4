import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import ProgressBar from '../../../components/ProgressBar';
import { radius, spacing } from '../../../constants/theme';
import { roundToWholePercent } from '../../../domain/wholePercent';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../hooks/useTheme';

/** What paying off `debt` achieved, and the household's progress in `totals`. For a gradient background. */
export default function PayoffFacts({ debt, totals }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormat();
  const facts = [
    { label: t('debts.paidOff.cleared'), amount: debt.paidOffAmount },
    { label: t('debts.paidOff.freed'), amount: debt.minimum },
  ];

  return (
    <View style={[styles.card, { backgroundColor: colors.heroOverlay }]}>
      <View style={styles.facts}>
        {facts.map(({ label, amount }) => (
          <View key={label} accessible style={styles.fact}>
            <AppText variant="footnote" color="onHero">
              {label}
            </AppText>
            <Amount amount={amount} variant="heading" color="onHero" />
          </View>
        ))}
      </View>
      <ProgressBar variant="onHero" progress={totals.paidOffRatio} label={t('debts.paidOff.progress')} />
      <AppText variant="footnote" color="onHero">
        {t('debts.paidOff.overall', { percent: formatPercent(roundToWholePercent(totals.paidOffRatio)) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.xl, borderRadius: radius.lg },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingBottom: spacing.sm },
  fact: { flexGrow: 1, gap: spacing.xxs },
});
