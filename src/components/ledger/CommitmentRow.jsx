import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { isSavingsKind } from '../../domain/buckets/bucketKinds';
import { findSolePayerId } from '../../domain/payments/payers';
import { useCommitmentText } from '../../hooks/useCommitmentText';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMemberName } from '../../hooks/useMemberName';
import Amount from '../amounts/Amount';
import AppText from '../AppText';
import MemberDot from '../members/MemberDot';
import LedgerRow from './LedgerRow';
import StatusIcon from './StatusIcon';
import StatusLabel from './StatusLabel';

function PurposeText({ item }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { describeDueDate } = useCommitmentText();

  function describePurpose() {
    if (item.isSetAside) return t('ledger.rows.setAsideFor', { date: formatDate(item.dueDate) });
    if (item.dueDate) return describeDueDate(item);
    if (item.targetType === 'debt') return t('ledger.rows.extraPayment');
    if (isSavingsKind(item.target.kind)) return t('ledger.rows.moveToSavings');
    return item.target.kind === 'bill' ? t('ledger.rows.bill') : t('ledger.rows.spending');
  }

  return (
    <AppText variant="footnote" color={item.isPastDue ? 'warning' : 'textSecondary'}>
      {describePurpose()}
    </AppText>
  );
}

function ProgressText({ item }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const getMemberName = useMemberName();
  const payerId = findSolePayerId(item.entries);
  const amounts = { actual: formatAmount(item.actual), planned: formatAmount(item.planned) };

  if (payerId) {
    const label = t('ledger.rows.memberPaidPart', { name: getMemberName(payerId), ...amounts });
    return <MemberDot memberId={payerId} label={label} />;
  }
  return (
    <AppText variant="footnote" color="textSecondary">
      {t('ledger.rows.paidPart', amounts)}
    </AppText>
  );
}

function LineAmount({ line }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <>
      <View style={[styles.amount, !isLargeText && styles.rightAligned]}>
        <Amount amount={line.openAmount} />
        {line.status === 'partial' && (
          <AppText variant="footnote" color="textSecondary">
            {t('ledger.rows.left')}
          </AppText>
        )}
      </View>
      <StatusLabel status={line.status} />
    </>
  );
}

/**
 * An open `commitment`, which opens Confirm Action. With `line`, it shows only that paycheck's part, and its
 * status. `children`, such as buttons, go below the row.
 */
export default function CommitmentRow({ commitment, line, children }) {
  const navigation = useNavigation();
  const { getTitle } = useCommitmentText();
  const item = line ?? commitment;
  const isPartial = item.status === 'partial';

  return (
    <LedgerRow
      leading={<StatusIcon status={item.status} />}
      title={getTitle(item)}
      subtitle={
        <>
          {(!isPartial || item.isPastDue) && <PurposeText item={item} />}
          {isPartial && <ProgressText item={item} />}
        </>
      }
      trailing={line ? <LineAmount line={line} /> : <Amount amount={commitment.openAmount} />}
      isPending={item.isPending}
      hasConflict={commitment.conflicts.length > 0}
      onPress={() => navigation.navigate('ConfirmAction', { assignmentId: commitment.assignmentId })}
    >
      {children}
    </LedgerRow>
  );
}

const styles = StyleSheet.create({
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
    maxWidth: '100%',
  },
  rightAligned: { justifyContent: 'flex-end' },
});
