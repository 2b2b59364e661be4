import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useDefaultPayerId } from '../../../hooks/useDefaultPayerId';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

/** Returns the form of a new payment of `commitment`, with `{ amount, date, paidBy, note }`. */
export function useConfirmForm(commitment) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormat();
  const today = usePlan((state) => state.today);
  const getPayerId = useDefaultPayerId();
  const paidBy = getPayerId(commitment);
  const amount = formatAmountInput(commitment.suggestedAmount);
  const canSkip = commitment.openAmount > 0;
  const zeroMessage =
    commitment.status === 'partial' ? t('payments.confirm.zeroSkipRest') : t('payments.confirm.zeroSkip');

  const form = useSchemaForm(
    (fields) =>
      z.object({
        amount: fields.amount({ isPositive: !canSkip }).refine((value) => value > 0, zeroMessage),
        date: fields.date({ max: today }),
        paidBy: z.string(),
        note: fields.note(),
      }),
    { amount, date: today, paidBy, note: '' },
  );

  // The defaults follow `commitment`, which the user can switch and the partner can change.
  const { reset } = form;
  useEffect(() => {
    reset({ amount, date: today, paidBy, note: '' }, { keepDirtyValues: true });
  }, [reset, amount, today, paidBy]);

  // Reading `dirtyFields` also subscribes to it, which `keepDirtyValues` requires.
  return { form, isDirty: Object.keys(form.formState.dirtyFields).length > 0 };
}
