import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Amount from '../../../components/amounts/Amount';
import IconTile from '../../../components/IconTile';
import LedgerRow from '../../../components/ledger/LedgerRow';
import TextSlot from '../../../components/TextSlot';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import RemoveBalanceSheet from './RemoveBalanceSheet';

/** A 'balanceUpdate' `row` of `listDebtHistory`. Pressing it offers to remove it as a mistake. */
export default function LenderBalanceRow({ row }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const getMemberName = useMemberName();
  const [isRemoving, setIsRemoving] = useState(false);
  const isPayoff = row.balance === 0 && row.change !== null;

  function describeChange(change) {
    if (change === null) return null;
    if (change === 0) return isPayoff ? null : t('debts.history.unchanged');
    const amount = formatAmount(Math.abs(change));
    return change > 0 ? t('debts.history.up', { amount }) : t('debts.history.down', { amount });
  }

  function getTitle() {
    if (row.change === null) return t('debts.history.startingBalance');
    return isPayoff ? t('debts.history.balanceCleared') : t('debts.history.balanceUpdated');
  }

  return (
    <>
      <LedgerRow
        accessible
        leading={
          <IconTile icon={isPayoff ? Check : RefreshCw} tone={isPayoff ? 'success' : 'neutral'} isRound />
        }
        title={getTitle()}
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
          </>
        }
        isPending={row.isPending}
        accessibilityHint={row.isRemovable ? t('debts.removeBalance.hint') : undefined}
        onPress={row.isRemovable ? () => setIsRemoving(true) : undefined}
      />
      {isRemoving && row.isRemovable && (
        <RemoveBalanceSheet balanceUpdate={row} onCancel={() => setIsRemoving(false)} />
      )}
    </>
  );
}
