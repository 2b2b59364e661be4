import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import LedgerRow from '../../../components/ledger/LedgerRow';
import { useFormat } from '../../../hooks/useFormat';

/** A debt whose lender balance is 0, which may have been its first. */
export default function PaidOffDebtRow({ debt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormat();
  const details = { amount: formatAmount(debt.paidOffAmount), date: formatDate(debt.asOfDate) };

  return (
    <LedgerRow
      leading={<IconTile icon={Check} tone="success" />}
      title={debt.name}
      subtitle={
        debt.paidOffAmount > 0 ? t('debts.list.paidOff', details) : t('debts.list.noBalance', details)
      }
      isPending={debt.isPending}
      hasChevron
      onPress={() => navigation.navigate('DebtDetail', { debtId: debt.id })}
    />
  );
}
