import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import { useFormat } from '../../../hooks/useFormat';

/** Explains the state of `debt`. Renders nothing for an open debt with a recent lender balance. */
export default function DebtNotice({ debt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatRelativeDays } = useFormat();

  if (debt.archived) {
    return (
      <Banner
        tone="neutral"
        icon={Archive}
        title={t('debts.detail.archivedTitle')}
        message={
          debt.isPaidOff ? t('debts.detail.archivedPaidOffMessage') : t('debts.detail.archivedMessage')
        }
      />
    );
  }
  if (debt.isPaidOff && debt.paidOffAmount > 0) {
    return (
      <Banner
        tone="success"
        icon={PartyPopper}
        isAnnounced={false}
        title={t('debts.paidOffOn', { date: formatDate(debt.asOfDate) })}
        onPress={() => navigation.navigate('DebtPaidOff', { debtId: debt.id })}
      />
    );
  }
  if (debt.needsLenderBalance) {
    return <Banner tone="success" title={t('debts.zero.title')} message={t('debts.zero.message')} />;
  }
  // A debt that was added with no balance may have no minimum either.
  if (debt.balance > 0 && debt.minimum === 0) {
    return (
      <Banner
        icon={ShieldCheck}
        title={t('debts.detail.noMinimumTitle')}
        message={t('debts.detail.noMinimumMessage')}
        onPress={() => navigation.navigate('DebtEditor', { debtId: debt.id })}
      />
    );
  }
  if (debt.isStale) {
    return (
      <Banner
        tone="warning"
        icon={Clock}
        title={t('debts.detail.staleTitle')}
        message={t('debts.detail.staleMessage', { age: formatRelativeDays(debt.asOfDate) })}
      />
    );
  }
  return null;
}
