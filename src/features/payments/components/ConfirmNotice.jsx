import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectUserId } from '../../../store/selectors/members';

/** The most important thing to know before confirming `commitment`, if there is one. */
export default function ConfirmNotice({ commitment }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const getMemberName = useMemberName();
  const userId = usePlan(selectUserId);
  const [initialEntryIds] = useState(commitment.entryIds);

  const newPartnerPayment = commitment.entries.find(
    ({ id, kind, createdBy }) => kind === 'payment' && createdBy !== userId && !initialEntryIds.includes(id),
  );
  const openLineCount = commitment.lines.filter((line) => line.isOpen).length;

  if (newPartnerPayment) {
    return (
      <Banner
        tone="warning"
        isAnnounced
        title={t('payments.confirm.partnerPaidTitle', {
          name: getMemberName(newPartnerPayment.createdBy),
          amount: formatAmount(newPartnerPayment.amount),
        })}
        message={t('payments.confirm.partnerPaidMessage')}
      />
    );
  }
  if (commitment.target.archived) {
    return (
      <Banner
        tone="warning"
        isAnnounced
        message={t('payments.confirm.archived', { name: commitment.name })}
      />
    );
  }
  if (commitment.isSetAside) {
    return <Banner message={t('payments.confirm.setAside', { date: formatDate(commitment.dueDate) })} />;
  }
  if (commitment.openAmount > 0 && commitment.shortfall > 0) {
    const amounts = {
      total: formatAmount(commitment.unpaidAmount),
      amount: formatAmount(commitment.shortfall),
    };
    return <Banner tone="warning" message={t('payments.confirm.short', amounts)} />;
  }
  if (openLineCount > 1) {
    return (
      <Banner icon={Layers} message={t('payments.confirm.severalPaychecks', { count: openLineCount })} />
    );
  }
  return null;
}
