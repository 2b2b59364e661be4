import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Icon from '../../../components/Icon';
import ActionPanel from '../../../components/ledger/ActionPanel';
import ListRow from '../../../components/lists/ListRow';
import { useFormat } from '../../../hooks/useFormat';
import CorrectAmountSheet from './CorrectAmountSheet';

/** The secondary actions on an `obligation` that is due. */
export default function ObligationOptions({ obligation, correctionForm, onMarkNotDue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormat();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { targetId, dueMonth, amount, originalAmount } = obligation;
  const isUnpaid = obligation.unpaidAmount > 0;

  return (
    <>
      <ActionPanel>
        {isUnpaid && (
          <ListRow
            leading={<Icon icon={Banknote} color="primaryText" />}
            title={t('payments.obligation.recordPayment')}
            subtitle={t('payments.obligation.recordPaymentHint')}
            hasChevron
            onPress={() => navigation.replace('ConfirmAction', { targetId, dueMonth })}
          />
        )}
        <ListRow
          leading={<Icon icon={Pencil} color="primaryText" />}
          title={t('payments.correction.title')}
          subtitle={
            amount === originalAmount
              ? t('payments.correction.rowHint')
              : t('payments.correction.changed', {
                  original: formatAmount(originalAmount),
                  amount: formatAmount(amount),
                })
          }
          hasChevron
          onPress={() => setIsCorrecting(true)}
        />
        {isUnpaid && (
          <ListRow
            leading={<Icon icon={CalendarOff} color="primaryText" />}
            title={t('payments.obligation.notDue')}
            subtitle={t('payments.obligation.notDueHint')}
            onPress={onMarkNotDue}
          />
        )}
      </ActionPanel>
      <CorrectAmountSheet
        obligation={obligation}
        form={correctionForm}
        isVisible={isCorrecting}
        onClose={() => setIsCorrecting(false)}
      />
    </>
  );
}
