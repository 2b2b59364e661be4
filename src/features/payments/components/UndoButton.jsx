import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { buildUndoPaymentChanges } from '../../../domain/payments/revisionChanges';
import { useChangeOptions } from '../../../hooks/useChangeOptions';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useToast } from '../../../hooks/useToast';

const MESSAGE_KEYS = {
  payment: 'payments.undo.paymentMessage',
  skip: 'payments.undo.skipMessage',
  withdrawal: 'payments.undo.withdrawalMessage',
};

/** Asks, then undoes `entry` and leaves its screen. `name` is that of its debt or bucket. */
export default function UndoButton({ entry, name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormat();
  const { showToast } = useToast();
  const changeOptions = useChangeOptions();
  const saveChanges = usePlan((state) => state.saveChanges);

  const { sheetProps, isRunning, error, openSheet } = useConfirmedAction(async () => {
    await saveChanges(buildUndoPaymentChanges(entry, changeOptions));
    showToast(t('payments.toasts.undone'), { tone: 'info' });
    navigation.goBack();
  });

  return (
    <>
      <Button
        label={t('payments.undo.open')}
        variant="destructive"
        isLoading={isRunning}
        onPress={openSheet}
      />
      <ConfirmSheet
        title={t('payments.undo.title')}
        message={t(MESSAGE_KEYS[entry.kind], { name, amount: formatAmount(entry.amount) })}
        confirmLabel={t('payments.undo.confirm')}
        cancelLabel={t('payments.undo.cancel')}
        isDestructive
        {...sheetProps}
      >
        <ErrorBanner error={error} />
      </ConfirmSheet>
    </>
  );
}
