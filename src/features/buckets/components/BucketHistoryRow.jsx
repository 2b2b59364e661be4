import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import LedgerRow from '../../../components/ledger/LedgerRow';
import PaymentHistoryRow from '../../../components/ledger/PaymentHistoryRow';
import { getRecordedKind } from '../../../domain/buckets/bucketKinds';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { KIND_TEXT_KEYS } from '../kindTextKeys';

/** Shows an `entry` (payment, withdrawal or skip) of `bucket`. */
export default function BucketHistoryRow({ entry, bucket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const getMemberName = useMemberName();

  if (entry.kind === 'payment') {
    const textKeys = KIND_TEXT_KEYS[getRecordedKind(entry, bucket)];
    return <PaymentHistoryRow payment={entry} title={t(textKeys.payment)} />;
  }

  const isWithdrawal = entry.kind === 'withdrawal';
  const details = { name: getMemberName(entry.createdBy), date: formatDate(entry.date), note: entry.note };

  return (
    <LedgerRow
      leading={<IconTile icon={isWithdrawal ? ArrowUpRight : Minus} tone="neutral" isRound />}
      title={isWithdrawal ? t('buckets.history.withdrawal') : t('common.statuses.skipped')}
      subtitle={
        <AppText variant="footnote" color="textSecondary" maxLineCount={2}>
          {entry.note ? t('buckets.history.withNote', details) : t('targets.history.memberAndDate', details)}
        </AppText>
      }
      trailing={isWithdrawal && <Amount amount={-entry.amount} />}
      isPending={entry.isPending}
      onPress={() => navigation.navigate('PaymentDetail', { paymentId: entry.id })}
    />
  );
}
