import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import Button from '../../../../components/Button';
import AmountField from '../../../../components/form/AmountField';
import { setLineAmount } from '../../../../domain/planner/plannerEdits';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { usePlanner, usePlannerInput } from '../../hooks/usePlanner';

/** The amount of a protected `line`, which only Debt Rescue can take below what the line requires. */
export default function EssentialAmountForm({ line }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { plan, isRescue, actions } = usePlanner();
  const currentAmount = usePlannerInput(({ amounts }) => amounts[line.key]);
  const hintKey = isRescue ? 'paychecks.rescue.amountHint' : 'paychecks.essentials.amountHint';
  const range = isRescue ? { max: line.requiredAmount } : { min: line.requiredAmount };

  const form = useSchemaForm((fields) => z.object({ amount: fields.amount(range) }), {
    amount: format.formatAmountInput(currentAmount),
  });

  const submitAmount = form.handleSubmit(({ amount }) => {
    if (amount !== currentAmount) actions.updateEdits((edits) => setLineAmount(plan, edits, line, amount));
    actions.closeEssentialSheet();
  });

  return (
    <>
      <AmountField
        control={form.control}
        name="amount"
        label={t('paychecks.essentials.amount')}
        hint={t(hintKey, { amount: format.formatUnmaskedAmount(line.requiredAmount) })}
        onSubmitEditing={() => submitAmount()}
      />
      <Button label={t('common.actions.done')} onPress={() => submitAmount()} />
    </>
  );
}
