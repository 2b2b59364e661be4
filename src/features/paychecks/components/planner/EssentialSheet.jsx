import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import Button from '../../../../components/Button';
import HeroAmountField from '../../../../components/form/HeroAmountField';
import TargetTile from '../../../../components/ledger/TargetTile';
import Sheet from '../../../../components/sheets/Sheet';
import { setLineAmount } from '../../../../domain/planner/plannerEdits';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useSheetDismissal } from '../../../../hooks/useSheetDismissal';
import { usePlanner, usePlannerInput, usePlannerState } from '../../hooks/usePlanner';
import { describeLine } from '../../lineText';
import EssentialOptions from './EssentialOptions';

function EssentialEditor({ line, isVisible }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { dismissalProps, runAfterDismissal } = useSheetDismissal();
  const { plan, isRescue, actions } = usePlanner();
  const currentAmount = usePlannerInput(({ amounts }) => amounts[line.key]);
  const { target, targetId, dueMonth, requiredAmount } = line;
  const hintKey = isRescue ? 'paychecks.rescue.amountHint' : 'paychecks.essentials.amountHint';
  const range = isRescue ? { max: requiredAmount } : { min: requiredAmount };

  const form = useSchemaForm((fields) => z.object({ amount: fields.amount(range) }), {
    amount: format.formatAmountInput(currentAmount),
  });
  const { isDirty } = form.formState;

  const submitAmount = form.handleSubmit(({ amount }) => {
    if (amount !== currentAmount) actions.updateEdits((edits) => setLineAmount(plan, edits, line, amount));
    actions.closeEssentialSheet();
  });

  // Tapping the scrim is a common way to hide the keyboard, so closing keeps a valid edit.
  async function closeSheet() {
    const hasValidEdit = isDirty && (await form.trigger());
    if (hasValidEdit) await submitAmount();
    else actions.closeEssentialSheet();
  }

  function openObligation() {
    actions.closeEssentialSheet();
    runAfterDismissal(() => navigation.navigate('Obligation', { targetId, dueMonth }));
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={line.name}
      subtitle={describeLine(line, { t, format })}
      leading={<TargetTile target={target} />}
      footer={<Button label={t('common.actions.done')} onPress={() => submitAmount()} />}
      onClose={closeSheet}
      {...dismissalProps}
    >
      <HeroAmountField
        control={form.control}
        name="amount"
        label={t('paychecks.essentials.amount')}
        hint={t(hintKey, { amount: format.formatAmount(requiredAmount) })}
        onSubmitEditing={() => submitAmount()}
      />
      <EssentialOptions line={line} onOpenObligation={openObligation} />
    </Sheet>
  );
}

/** Edits the protected line that the user tapped. Only Debt Rescue can take it below what it requires. */
export default function EssentialSheet() {
  const { plan } = usePlanner();
  const { isVisible, lineKey, openCount } = usePlannerState((state) => state.essentialSheet);

  // The line disappears if the partner pays it or deletes its debt while the sheet is open.
  const line = plan.protectedLines.find(({ key }) => key === lineKey);
  if (!line) return null;

  // The key starts a new form each time the sheet opens.
  return <EssentialEditor key={openCount} line={line} isVisible={isVisible} />;
}
