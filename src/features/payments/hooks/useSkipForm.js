import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useSchemaForm } from '../../../hooks/useSchemaForm';

/** Returns the form of `SkipSheet`, with `{ reason }`. */
export function useSkipForm() {
  const { t } = useTranslation();

  return useSchemaForm(
    (fields) => z.object({ reason: fields.note({ emptyMessage: t('payments.skip.reasonEmpty') }) }),
    { reason: '' },
  );
}
