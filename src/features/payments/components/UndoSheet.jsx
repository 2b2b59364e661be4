import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ErrorBanner from '../../../components/feedback/ErrorBanner';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { buildUndoPaymentChanges } from '../../../domain/payments/revisionChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormat } from '../../../hooks/useFormat';
import { usePaymentActions } from '../hooks/usePaymentActions';

const MESSAGE_KEYS = {
  payment: 'payments.undo.paymentMessage',
  skip: 'payments.undo.skipMessage',
  withdrawal: 'payments.undo.withdrawalMessage',
};

/** Asks, then undoes `entry` and leaves its screen. `name` is that of its debt or bucket. */
export default function UndoSheet({ entry, name, isVisible, onCancel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormat();
  const { changeOptions, saveWithToast } = usePaymentActions();

  const undo = useAsyncAction(async () => {
    await saveWithToast(buildUndoPaymentChanges(entry, changeOptions), t('payments.toasts.undone'));
    navigation.goBack();
  });

  return (
    <ConfirmSheet
      isVisible={isVisible && entry.isEditable}
      title={t('payments.undo.title')}
      message={t(MESSAGE_KEYS[entry.kind], { name, amount: formatAmount(entry.amount) })}
      confirmLabel={t('payments.undo.confirm')}
      cancelLabel={t('payments.undo.cancel')}
      isDestructive
      isLoading={undo.isRunning}
      onConfirm={undo.run}
      onCancel={onCancel}
    >
      <ErrorBanner error={undo.error} />
    </ConfirmSheet>
  );
}
