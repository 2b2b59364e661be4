import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import PaymentConflictNotice from '../../../components/ledger/PaymentConflictNotice';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';

/** The conflict, duplicate, left-to-assign and closed notices of a result of `selectPaydayPromise`. */
export default function PromiseNotices({ paycheck, onEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormat();
  const getMemberName = useMemberName();
  const { conflicts, duplicatePaycheckId, leftToAssign } = paycheck;
  const isComplete = paycheck.status === 'closed' && leftToAssign === 0 && conflicts.length === 0;

  return (
    <>
      {conflicts.map((conflict) => (
        <PaymentConflictNotice key={conflict.id} conflict={conflict} />
      ))}
      {duplicatePaycheckId && (
        <Banner
          tone="warning"
          icon={Copy}
          title={t('payments.promise.duplicateTitle')}
          message={t('payments.promise.duplicateMessage', {
            name: getMemberName(paycheck.earnerId),
            date: formatDate(paycheck.date),
          })}
          action={{
            label: t('payments.promise.duplicateAction'),
            onPress: () => navigation.replace('PaydayPromise', { paycheckId: duplicatePaycheckId }),
          }}
        />
      )}
      {leftToAssign > 0 && (
        <Banner
          title={t('payments.promise.leftToAssignTitle', { amount: formatAmount(leftToAssign) })}
          message={t('payments.promise.leftToAssignMessage')}
          action={{ label: t('payments.promise.leftToAssignAction'), onPress: onEdit }}
        />
      )}
      {isComplete && (
        <Banner
          tone="success"
          isAnnounced={false}
          title={t('payments.promise.closedTitle')}
          message={t('payments.promise.closedMessage')}
        />
      )}
    </>
  );
}
