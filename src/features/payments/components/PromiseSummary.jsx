import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import NotSyncedBadge from '../../../components/feedback/NotSyncedBadge';
import Avatar from '../../../components/members/Avatar';
import { size, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import AmountBreakdown from './AmountBreakdown';

/** The totals of a result of `selectPaydayPromise`. */
export default function PromiseSummary({ paycheck, onEdit }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const getMemberName = useMemberName();
  const date = formatDate(paycheck.date);

  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="footnote" color="textSecondary">
          {paycheck.status === 'closed'
            ? t('payments.promise.confirmedInAll')
            : t('payments.promise.confirmedSoFar')}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={t('payments.memberPaycheck', { name: getMemberName(paycheck.earnerId), date })}
          style={styles.earner}
        >
          <Avatar memberId={paycheck.earnerId} size={size.avatarSmall} />
          <AppText variant="footnote" color="textSecondary">
            {t('ledger.paycheck', { date })}
          </AppText>
        </View>
      </View>
      <Amount amount={paycheck.confirmedAmount} variant="display" />
      <View style={[styles.row, styles.plannedRow]}>
        <AppText variant="footnote" color="textSecondary">
          {t('payments.promise.ofPlanned', { amount: formatAmount(paycheck.plannedAmount) })}
        </AppText>
        <Button
          label={t('payments.promise.edit')}
          icon={Pencil}
          variant="text"
          size="small"
          onPress={onEdit}
          style={styles.editButton}
        />
      </View>
      <AmountBreakdown
        amounts={{
          confirmed: paycheck.confirmedAmount,
          open: paycheck.payableAmount,
          setAside: paycheck.setAsideAmount,
          skipped: paycheck.skippedAmount,
        }}
      />
      {paycheck.isPending && <NotSyncedBadge style={styles.badge} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  earner: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  plannedRow: { paddingBottom: spacing.md },
  // The negative margins keep the touch target from adding to the row's size.
  editButton: { marginVertical: -spacing.md, marginHorizontal: -spacing.sm },
  badge: { alignSelf: 'flex-start', marginTop: spacing.md },
});
