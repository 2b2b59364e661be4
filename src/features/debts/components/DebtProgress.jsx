import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../components/Amount';
import AppText from '../../../components/AppText';
import ProgressBar from '../../../components/ProgressBar';
import { spacing } from '../../../constants/theme';
import { roundToWholePercent } from '../../../domain/wholePercent';
import { useFormat } from '../../../hooks/useFormat';

/** How much of the highest balance of `debt` is paid off. */
export default function DebtProgress({ debt }) {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormat();
  const { paidOffAmount, paidOffRatio, highestBalance } = debt;

  return (
    <View style={styles.progress}>
      <View style={styles.summary}>
        <View style={styles.description}>
          <Amount amount={paidOffAmount} color={paidOffAmount > 0 ? 'success' : 'textPrimary'} />
          <AppText variant="footnote" color="textSecondary">
            {t('debts.detail.paidOffOf', { total: formatAmount(highestBalance) })}
          </AppText>
        </View>
        <AppText variant="label">{formatPercent(roundToWholePercent(paidOffRatio))}</AppText>
      </View>
      <ProgressBar progress={paidOffRatio} label={t('debts.detail.progress')} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  description: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
