import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AmountProgress from '../../../components/amounts/AmountProgress';
import AppText from '../../../components/AppText';
import FactsCard from '../../../components/FactsCard';
import { spacing } from '../../../constants/theme';
import { getMonth } from '../../../domain/dates';
import { getAprInForce } from '../../../domain/interest';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectNextObligation } from '../../../store/selectors/commitments';

/** The payoff progress and terms of `debt`, with its promotion and estimated interest when it has them. */
export default function DebtTermsCard({ debt }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatMonth, formatMonthlyDay, formatPercent } = useFormat();
  const today = usePlan((state) => state.today);
  const nextObligation = usePlan((state) => selectNextObligation(state, debt.id));
  const aprInForce = getAprInForce(debt, getMonth(today));
  const hasPromotion = aprInForce !== debt.aprMilliPercent;
  const hasInterest = debt.estimatedInterest > 0 && !debt.archived;

  const progress = (
    <AmountProgress
      amount={debt.paidOffAmount}
      caption={t('debts.detail.paidOffOf', { total: formatAmount(debt.highestBalance) })}
      ratio={debt.paidOffRatio}
      label={t('debts.detail.progress')}
    />
  );
  const facts = [
    { label: t('debts.editor.apr'), value: formatPercent(aprInForce) },
    { label: t('debts.detail.minimum'), value: <Amount amount={debt.minimum} /> },
    nextObligation
      ? { label: t('debts.detail.nextDue'), value: formatDate(nextObligation.dueDate) }
      : {
          label: t('debts.editor.dueDay'),
          value: formatMonthlyDay(debt.dueDay),
        },
  ];
  const notes = (
    <>
      {hasPromotion && (
        <AppText variant="footnote" color="textSecondary">
          {t('debts.detail.promotion', {
            month: formatMonth(debt.promotion.endMonth),
            apr: formatPercent(debt.aprMilliPercent),
          })}
        </AppText>
      )}
      {hasInterest && (
        <View accessible style={styles.interest}>
          <View style={styles.interestText}>
            <AppText variant="footnoteStrong">{t('debts.detail.estimatedInterest')}</AppText>
            <AppText variant="footnote" color="textSecondary">
              {t('debts.detail.estimatedInterestNote', { date: formatDate(debt.asOfDate) })}
            </AppText>
          </View>
          <Amount amount={debt.estimatedInterest} />
        </View>
      )}
    </>
  );

  return <FactsCard header={progress} facts={facts} footer={(hasPromotion || hasInterest) && notes} />;
}

const styles = StyleSheet.create({
  interest: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  interestText: { flexGrow: 1, flexBasis: '60%' },
});
