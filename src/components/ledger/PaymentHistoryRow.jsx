import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { usePayerName } from '../../hooks/usePayerName';
import Amount from '../amounts/Amount';
import TextSlot from '../TextSlot';
import LedgerRow from './LedgerRow';
import PayerAvatar from './PayerAvatar';

/** A `payment` in the history of a debt or bucket, which opens its detail. `caption` goes below the amount. */
export default function PaymentHistoryRow({ payment, title, caption }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const getPayerName = usePayerName();
  const payerName = getPayerName(payment.paidBy);

  return (
    <LedgerRow
      leading={<PayerAvatar paidBy={payment.paidBy} />}
      title={title}
      subtitle={t('targets.history.memberAndDate', { name: payerName, date: formatDate(payment.date) })}
      trailing={
        <>
          <Amount amount={payment.amount} color="success" />
          <TextSlot variant="caption" color="textSecondary" align="right">
            {caption}
          </TextSlot>
        </>
      }
      isPending={payment.isPending}
      onPress={() => navigation.navigate('PaymentDetail', { paymentId: payment.id })}
    />
  );
}
