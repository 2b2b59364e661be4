import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ArchiveTargetButton from '../../../components/ledger/ArchiveTargetButton';
import TargetEditorLayout from '../../../components/ledger/TargetEditorLayout';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { spacing } from '../../../constants/theme';
import { listUnconfirmedCommitments } from '../../../domain/debts/balanceQuestions';
import { buildCreateDebtChanges, buildEditDebtChanges } from '../../../domain/debts/debtChanges';
import { MAX_DEBT_COUNT } from '../../../domain/limits';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useChangeOptions } from '../../../hooks/useChangeOptions';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { usePlan } from '../../../hooks/usePlan';
import { useToast } from '../../../hooks/useToast';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectConfirmableCommitments } from '../../../store/selectors/commitments';
import { selectDebt } from '../../../store/selectors/debts';
import { selectIsPro } from '../../../store/selectors/entitlement';
import { selectIsDebtLimitReached } from '../../../store/selectors/limits';
import DebtFields from '../components/DebtFields';
import DebtOptions from '../components/DebtOptions';
import { useDebtForm } from '../hooks/useDebtForm';

/** Edits the debt of the route param `debtId`, or adds one without it. */
export default function DebtEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const changeOptions = useChangeOptions();
  const saveChanges = usePlan((state) => state.saveChanges);
  const isPro = usePlan(selectIsPro);
  const isLimitReached = usePlan(selectIsDebtLimitReached);
  const commitments = usePlan(selectConfirmableCommitments);
  const currentDebt = usePlan((state) => selectDebt(state, route.params?.debtId));
  // Edits are compared with this snapshot, so a field that the partner changes meanwhile is not reverted.
  const [initialDebt] = useState(currentDebt);
  const form = useDebtForm(initialDebt);
  const { promptProps, skipPrompt } = useDiscardPrompt(form.formState.isDirty);
  const isNew = initialDebt === null;

  async function saveDebt(values) {
    const isPayoff = values.balance === 0 && initialDebt?.balance > 0;
    // Update balance records such a payoff, because it asks whether the open lines were paid.
    const isPayoffDeferred = isPayoff && listUnconfirmedCommitments(initialDebt, commitments).length > 0;
    const savedValues = isPayoffDeferred ? { ...values, balance: initialDebt.balance } : values;
    const changes = isNew
      ? buildCreateDebtChanges(values, changeOptions)
      : buildEditDebtChanges(initialDebt, savedValues, changeOptions);
    if (!isPro && changes.some(({ fields }) => fields.promotion)) {
      navigation.navigate('Paywall', { feature: 'promotions' });
      return;
    }

    await saveChanges(changes);
    skipPrompt();
    if (isPayoffDeferred) {
      navigation.replace('UpdateBalance', { debtId: initialDebt.id, initialBalance: 0 });
      return;
    }
    if (isPayoff) {
      navigation.replace('DebtPaidOff', { debtId: initialDebt.id });
      return;
    }
    playSuccessHaptic();
    showToast(t('debts.editor.saved', { name: values.name }));
    navigation.goBack();
  }
  const saveAction = useAsyncAction(form.handleSubmit(saveDebt));

  return (
    <TargetEditorLayout
      target={currentDebt}
      title={isNew ? t('debts.add') : t('debts.edit')}
      saveLabel={isNew ? t('debts.editor.save') : t('common.actions.saveChanges')}
      saveAction={saveAction}
      limitMessage={isNew && isLimitReached && t('debts.limitReached', { max: MAX_DEBT_COUNT })}
    >
      <DebtFields form={form} isNew={isNew} />
      <View style={styles.options}>
        <DebtOptions form={form} />
        {!isNew && (
          <ArchiveTargetButton
            target={initialDebt}
            variant="destructive"
            label={t('debts.delete.action')}
            question={t('debts.delete.question', { name: initialDebt.name })}
            message={currentDebt?.isPaidOff ? t('debts.archive.message') : t('debts.delete.message')}
            onArchived={skipPrompt}
          />
        )}
      </View>
      <ConfirmSheet {...promptProps} />
    </TargetEditorLayout>
  );
}

const styles = StyleSheet.create({
  // "More options" and "Delete debt" share a line, which keeps both visible without scrolling.
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: spacing.lg },
});
