import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '../services/haptics';
import { useAsyncAction } from './useAsyncAction';
import { useErrorMessage } from './useErrorMessage';
import { usePlan } from './usePlan';
import { useToast } from './useToast';

/** Returns `restoreTarget(target, changes)`, which saves `changes` and reports the outcome in a toast. */
export function useRestoreTarget() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const saveChanges = usePlan((state) => state.saveChanges);

  const restoreAction = useAsyncAction(async ({ name }, changes) => {
    await saveChanges(changes);
    playSuccessHaptic();
    showToast(t('targets.restore.done', { name }));
  });
  const errorMessage = useErrorMessage(restoreAction.error);

  useEffect(() => {
    if (errorMessage) showToast(errorMessage, { tone: 'error' });
  }, [errorMessage, showToast]);

  return restoreAction.run;
}
