import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { buildUndoPaymentChanges } from '../../../domain/payments/revisionChanges';
import { useChangeOptions } from '../../../hooks/useChangeOptions';
import { useToast } from '../../../hooks/useToast';
import { playSuccessHaptic } from '../../../services/haptics';
import { AppContext } from '../../../store/AppContext';
import { selectDebts } from '../../../store/selectors/debts';
import { selectPaymentDetail } from '../../../store/selectors/payments';

/**
 * Saves confirmations with a haptic and a toast. The functions read the store when called, because a
 * toast's Undo outlives the screen. `changeOptions` is the last argument of the `build…Changes` functions.
 */
export function usePaymentActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { planStore } = useContext(AppContext);
  const changeOptions = useChangeOptions();

  async function undoChanges(buildUndoChanges) {
    try {
      await planStore.getState().saveChanges(buildUndoChanges());
      showToast(t('payments.toasts.undone'), { tone: 'info' });
    } catch {
      const action = { label: t('common.actions.retry'), onPress: () => undoChanges(buildUndoChanges) };
      showToast(t('payments.toasts.undoFailed'), { tone: 'error', action });
    }
  }

  /** The toast shows `message`, and offers Undo if `buildUndoChanges` is given. */
  async function saveWithToast(changes, message, buildUndoChanges) {
    await planStore.getState().saveChanges(changes);
    playSuccessHaptic();
    const action = buildUndoChanges && {
      label: t('common.actions.undo'),
      onPress: () => undoChanges(buildUndoChanges),
    };
    showToast(message, { action });
  }

  /** Saves new payments or skips, which the toast's Undo takes back. */
  function saveEntries(changes, message) {
    return saveWithToast(changes, message, () =>
      changes
        .map(({ recordId }) => selectPaymentDetail(planStore.getState(), recordId))
        .filter((entry) => entry?.isEditable)
        .flatMap((entry) => buildUndoPaymentChanges(entry, changeOptions)),
    );
  }

  /** Closes the current sheet route. If the saved `changes` brought a debt to 0, asks for the lender's figure. */
  function closeSheet(changes) {
    const targetIds = changes.map(({ fields }) => fields.targetId);
    const clearedDebt = selectDebts(planStore.getState()).find(
      (debt) => debt.needsLenderBalance && targetIds.includes(debt.id),
    );
    if (clearedDebt) navigation.replace('UpdateBalance', { debtId: clearedDebt.id });
    else navigation.goBack();
  }

  return { changeOptions, saveWithToast, saveEntries, closeSheet };
}
