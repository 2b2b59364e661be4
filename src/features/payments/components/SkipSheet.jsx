import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import TextField from '../../../components/form/TextField';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { buildSkipChanges } from '../../../domain/payments/paymentChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCommitmentText } from '../../../hooks/useCommitmentText';
import { useFormat } from '../../../hooks/useFormat';
import { usePaymentActions } from '../hooks/usePaymentActions';

/** Asks why, then skips what is open on `commitment` and calls `onSkipped`. `form` is from `useSkipForm`. */
export default function SkipSheet({ commitment, form, onSkipped, ...sheetProps }) {
  const { t } = useTranslation();
  const { areAmountsHidden, formatAmount } = useFormat();
  const { getTitle } = useCommitmentText();
  const { changeOptions, saveEntries } = usePaymentActions();
  const reason = useWatch({ control: form.control, name: 'reason' });
  const name = getTitle(commitment);
  const suggestions = [
    t('payments.skip.nextPayday'),
    t('payments.skip.moneyTight'),
    t('payments.skip.notNeeded'),
  ];

  const skip = useAsyncAction(
    form.handleSubmit(async (values) => {
      await saveEntries(
        buildSkipChanges(commitment, values, changeOptions),
        t('payments.toasts.skipped', { name }),
      );
      onSkipped();
    }),
  );

  return (
    <ConfirmSheet
      title={
        commitment.status === 'partial' ? t('payments.skip.restTitle') : t('payments.skip.title', { name })
      }
      message={
        commitment.unpaidAmount > 0 ? t('payments.skip.carriesForward') : t('payments.skip.closesLine')
      }
      confirmLabel={
        areAmountsHidden
          ? t('payments.skip.submit')
          : t('payments.skip.confirm', { amount: formatAmount(commitment.openAmount) })
      }
      isLoading={skip.isRunning}
      onConfirm={skip.run}
      {...sheetProps}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('payments.skip.reason')}
        placeholder={t('payments.skip.reasonPlaceholder')}
      />
      <ChipRow role="radiogroup" aria-label={t('payments.skip.suggestions')}>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={reason === suggestion}
            onPress={() => form.setValue('reason', suggestion, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <ErrorBanner error={skip.error} />
    </ConfirmSheet>
  );
}
