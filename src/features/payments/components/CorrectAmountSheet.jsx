import { useTranslation } from 'react-i18next';

import ErrorBanner from '../../../components/feedback/ErrorBanner';
import HeroAmountField from '../../../components/form/HeroAmountField';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { buildCorrectObligationChanges } from '../../../domain/ledger/obligationChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormat } from '../../../hooks/useFormat';
import { usePaymentActions } from '../hooks/usePaymentActions';

/** Corrects the amount of `obligation` for its month. Entering the original amount removes the correction. */
export default function CorrectAmountSheet({ obligation, form, isVisible, onClose }) {
  const { t } = useTranslation();
  const { formatAmount, formatAmountInput, formatMonth } = useFormat();
  const { saveWithToast } = usePaymentActions();
  const month = formatMonth(obligation.dueMonth, 'name');

  async function saveCorrection({ amount }) {
    const correctedAmount = amount === obligation.originalAmount ? null : amount;
    const message = t('payments.toasts.corrected', {
      name: obligation.name,
      amount: formatAmount(amount),
      month,
    });
    await saveWithToast(buildCorrectObligationChanges(obligation, correctedAmount), message);
    form.reset({ amount: formatAmountInput(amount) });
    onClose();
  }
  const save = useAsyncAction(form.handleSubmit(saveCorrection));

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('payments.correction.title')}
      confirmLabel={t('payments.correction.save')}
      isLoading={save.isRunning}
      onConfirm={save.run}
      onCancel={onClose}
    >
      <HeroAmountField
        control={form.control}
        name="amount"
        label={t('payments.correction.question', { month })}
        hint={t('payments.correction.hint')}
      />
      <ErrorBanner error={save.error} />
    </ConfirmSheet>
  );
}
