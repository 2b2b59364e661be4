import { useTranslation } from 'react-i18next';

import ErrorBanner from '../../../components/feedback/ErrorBanner';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { buildRemoveBalanceChanges } from '../../../domain/debts/debtChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useToast } from '../../../hooks/useToast';
import { selectDebt } from '../../../store/selectors/debts';

/** Asks before removing the mistyped lender balance `balanceUpdate`. Mount it only while it is open. */
export default function RemoveBalanceSheet({ balanceUpdate, onCancel }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const { showToast } = useToast();
  const saveChanges = usePlan((state) => state.saveChanges);
  const debt = usePlan((state) => selectDebt(state, balanceUpdate.debtId));

  const removeAction = useAsyncAction(async () => {
    await saveChanges(buildRemoveBalanceChanges(debt, balanceUpdate.id));
    showToast(t('debts.removeBalance.done'), { tone: 'info' });
  });

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('debts.removeBalance.question')}
      message={t('debts.removeBalance.message', {
        amount: formatAmount(balanceUpdate.balance),
        date: formatDate(balanceUpdate.asOfDate),
      })}
      confirmLabel={t('debts.removeBalance.action')}
      isLoading={removeAction.isRunning}
      onConfirm={removeAction.run}
      onCancel={onCancel}
    >
      <ErrorBanner error={removeAction.error} />
    </ConfirmSheet>
  );
}
