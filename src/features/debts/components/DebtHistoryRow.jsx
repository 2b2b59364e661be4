import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Amount from '../../../components/amounts/Amount';
import NotSyncedBadge from '../../../components/feedback/NotSyncedBadge';
import IconTile from '../../../components/IconTile';
import PaymentHistoryRow from '../../../components/ledger/PaymentHistoryRow';
import ListRow from '../../../components/lists/ListRow';
import TextSlot from '../../../components/TextSlot';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import RemoveBalanceSheet from './RemoveBalanceSheet';

/** Shows a `row` of `listDebtHistory`: a payment or a lender balance. */
export default function DebtHistoryRow({ row }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const getMemberName = useMemberName();
  const [isRemoving, setIsRemoving] = useState(false);

  function describeChange(change) {
    if (change === null) return null;
    if (change === 0) return t('debts.history.unchanged');
    const amount = formatAmount(Math.abs(change));
    return change > 0 ? t('debts.history.up', { amount }) : t('debts.history.down', { amount });
  }

  if (row.kind === 'payment') {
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

  return (
    <>
      <ListRow
        accessible
        leading={<IconTile icon={RefreshCw} tone="neutral" isRound />}
        title={row.change === null ? t('debts.history.startingBalance') : t('debts.history.balanceUpdated')}
        subtitle={t('targets.history.memberAndDate', {
          name: getMemberName(row.createdBy),
          date: formatDate(row.date),
        })}
        trailing={
          <>
            <Amount amount={row.balance} />
            <TextSlot variant="caption" color="textSecondary" align="right">
              {describeChange(row.change)}
            </TextSlot>
            {row.isPending && <NotSyncedBadge />}
          </>
        }
        onPress={row.isRemovable ? () => setIsRemoving(true) : undefined}
      />
      {isRemoving && row.isRemovable && (
        <RemoveBalanceSheet balanceUpdate={row} onCancel={() => setIsRemoving(false)} />
      )}
    </>
  );
}
