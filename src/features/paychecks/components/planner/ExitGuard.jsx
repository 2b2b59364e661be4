import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import { buildDraftChangesFromEdits } from '../../../../domain/planner/plannerEdits';
import { useDiscardPrompt } from '../../../../hooks/useDiscardPrompt';
import { useToast } from '../../../../hooks/useToast';
import { usePlanner, usePlannerState } from '../../hooks/usePlanner';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Saves unfinished work as a draft when the planner closes or the app leaves the foreground. It asks before
 * discarding what cannot be a draft, and turns a back gesture in Debt Rescue into a return to the planner.
 */
export default function ExitGuard({ isRescueOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { showToast } = useToast();
  const { plan, store, actions } = usePlanner();
  const isDirty = usePlannerState((state) => state.isDirty);
  const [hasDraftFailed, setHasDraftFailed] = useState(false);
  const canSaveDraft = !plan.isCorrection && !hasDraftFailed;
  const { promptProps } = useDiscardPrompt(isDirty && !canSaveDraft && !isRescueOpen);

  /** Resolves to false if the write failed. */
  async function saveEditsAsDraft() {
    const state = store.getState();
    if (!state.isDirty || plan.isCorrection) return true;
    try {
      await actions.commitChanges(buildDraftChangesFromEdits(plan, state.edits));
      showToast(t('paychecks.draft.saved'));
      return true;
    } catch {
      setHasDraftFailed(true);
      showToast(t('paychecks.draft.saveFailed'), { tone: 'error' });
      return false;
    }
  }

  usePreventRemove(isRescueOpen || (isDirty && canSaveDraft), async ({ data }) => {
    if (isRescueOpen && BACK_ACTION_TYPES.includes(data.action.type)) {
      actions.dismissRescue();
      return;
    }
    const isSaved = await saveEditsAsDraft();
    // A second tap on Close is not intercepted, and removes the route during the write.
    const isStillOpen = navigation.getState().routes.some(({ key }) => key === route.key);
    if (isSaved && isStillOpen) navigation.dispatch(data.action);
  });

  const handleAppStateChange = useEffectEvent((appState) => {
    if (appState !== 'active') saveEditsAsDraft();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleAppStateChange(appState));
    return () => subscription.remove();
  }, []);

  return <ConfirmSheet {...promptProps} />;
}
