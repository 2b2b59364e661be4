import { useTranslation } from 'react-i18next';

import { useAsyncAction } from './useAsyncAction';
import { usePlan } from './usePlan';
import { useToast } from './useToast';

/** Returns `restoreTarget(target, changes)`, which saves `changes` and reports the outcome in a toast. */
export function useRestoreTarget() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const saveChanges = usePlan((state) => state.saveChanges);

  const restoreAction = useAsyncAction(async ({ name }, changes) => {
    try {
      await saveChanges(changes);
      showToast(t('debts.targets.restore.done', { name }));
    } catch (error) {
      showToast(t([`common.errors.${error.code}`, 'common.errors.unknown']), { tone: 'error' });
    }
  });
  return restoreAction.run;
}
