import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { size, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { useTheme } from '../../../hooks/useTheme';
import AmountComparison from './AmountComparison';
import MemberColumns from './MemberColumns';

const SUMMARY_KEYS = {
  empty: { title: 'agreements.balance.empty.title', message: 'agreements.balance.empty.message' },
  unagreed: { title: 'agreements.balance.unagreed.title', message: 'agreements.balance.unagreed.message' },
  even: { title: 'agreements.balance.even.title', message: 'agreements.balance.even.message' },
  close: { title: 'agreements.balance.close.title', message: 'agreements.balance.close.message' },
  uneven: { title: 'agreements.balance.uneven.title', message: 'agreements.balance.uneven.message' },
};
const PAST_SUMMARY_KEYS = {
  ...SUMMARY_KEYS,
  even: { title: 'agreements.balance.past.summary', message: 'agreements.balance.past.even' },
  close: { title: 'agreements.balance.past.summary', message: 'agreements.balance.past.gap' },
  uneven: { title: 'agreements.balance.past.summary', message: 'agreements.balance.past.gap' },
};

/** Compares the payments under an agreement with the agreed shares. With none, it shows the other payments. */
export default function BalanceCard({ balance, isPast }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount } = useFormat();
  const getMemberName = useMemberName();
  const { agreed, unagreed, status, leaderId, gapAmount } = balance;
  const isOnlyUnagreed = agreed.total === 0 && unagreed.total > 0;
  const { members } = isOnlyUnagreed ? unagreed : agreed;
  const keysByStatus = isPast ? PAST_SUMMARY_KEYS : SUMMARY_KEYS;
  const summaryKeys = keysByStatus[isOnlyUnagreed ? 'unagreed' : status];

  return (
    <Card style={styles.card}>
      <MemberColumns members={members} />
      <AmountComparison label={t('agreements.balance.confirmed')} members={members} field="confirmedAmount" />
      {agreed.total > 0 && (
        <AmountComparison
          label={t('agreements.balance.agreedShare')}
          members={members}
          field="agreedAmount"
        />
      )}
      <View style={[styles.summary, { borderTopColor: colors.divider }]}>
        <AppText variant="label">{t(summaryKeys.title)}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {t(summaryKeys.message, { name: getMemberName(leaderId), amount: formatAmount(gapAmount) })}
        </AppText>
        {agreed.total > 0 && unagreed.total > 0 && (
          <AppText variant="footnote" color="textSecondary" style={styles.note}>
            {t('agreements.balance.apartNote', { amount: formatAmount(unagreed.total) })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { gap: spacing.xxs, borderTopWidth: size.divider, paddingTop: spacing.lg },
  note: { paddingTop: spacing.sm },
});
