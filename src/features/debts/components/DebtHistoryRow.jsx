import { useTranslation } from 'react-i18next';

import PaymentHistoryRow from '../../../components/ledger/PaymentHistoryRow';
import { useFormat } from '../../../hooks/useFormat';
import LenderBalanceRow from './LenderBalanceRow';

/** Shows a `row` of `listDebtHistory`: a payment or a lender balance. */
export default function DebtHistoryRow({ row }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  if (row.kind === 'balanceUpdate') return <LenderBalanceRow row={row} />;

  return (
    <PaymentHistoryRow
      payment={row}
      title={row.dueMonth ? t('debts.history.minimum') : t('debts.history.extra')}
      caption={
        row.balanceAfter !== null && t('debts.balanceLeft', { amount: formatAmount(row.balanceAfter) })
      }
    />
  );
}
