import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePlan } from '../../hooks/usePlan';
import { selectTarget } from '../../store/selectors/ledger';
import Banner from '../feedback/Banner';

/** The note for one result of `selectConflicts`. It links to the payment, where the conflict is resolved. */
export default function PaymentConflictNotice({ conflict }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = usePlan((state) => selectTarget(state, conflict.counted.targetId));
  if (!target) return null;

  const isPaymentConflict = conflict.type === 'payment';
  const { name } = target;

  return (
    <Banner
      tone="warning"
      title={
        isPaymentConflict
          ? t('ledger.conflict.paymentNotice', { name })
          : t('ledger.conflict.revisionNotice', { name })
      }
      message={
        isPaymentConflict ? t('ledger.conflict.paymentQuestion') : t('ledger.conflict.revisionQuestion')
      }
      onPress={() => navigation.navigate('PaymentDetail', { paymentId: conflict.counted.id })}
    />
  );
}
