import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useFormat } from '../../../hooks/useFormat';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

/** Returns the form of `CorrectAmountSheet`, with `{ amount }`. */
export function useCorrectionForm(obligation) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormat();

  return useSchemaForm(
    (fields) =>
      z.object({ amount: fields.amount().refine((amount) => amount > 0, t('payments.correction.zero')) }),
    { amount: formatAmountInput(obligation.amount) },
  );
}
