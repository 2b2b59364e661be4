import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { usePayerName } from '../../hooks/usePayerName';
import Amount from '../amounts/Amount';
import NotSyncedBadge from '../feedback/NotSyncedBadge';
import ListRow from '../lists/ListRow';
import TextSlot from '../TextSlot';
import PayerAvatar from './PayerAvatar';

/** A `payment` in the history of a debt or bucket, which opens its detail. `caption` goes below the amount. */
export default function PaymentHistoryRow({ payment, title, caption }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const getPayerName = usePayerName();
  const payerName = getPayerName(payment.paidBy);

  return (
    <ListRow
      leading={<PayerAvatar paidBy={payment.paidBy} />}
      title={title}
      subtitle={t('targets.history.memberAndDate', { name: payerName, date: formatDate(payment.date) })}
      trailing={
        <>
          <Amount amount={payment.amount} color="success" />
          <TextSlot variant="caption" color="textSecondary" align="right">
            {caption}
          </TextSlot>
          {payment.isPending && <NotSyncedBadge />}
        </>
      }
      onPress={() => navigation.navigate('PaymentDetail', { paymentId: payment.id })}
    />
  );
}
