import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSchemaForm } from '../../../hooks/useSchemaForm';

/** Returns the form of `SkipSheet`, with `{ reason }`. */
export function useSkipForm() {
  const { t } = useTranslation();

  return useSchemaForm(
    (fields) => z.object({ reason: fields.note().min(1, t('payments.skip.reasonEmpty')) }),
    { reason: '' },
  );
}
