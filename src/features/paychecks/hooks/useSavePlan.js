import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { buildPlanChangesFromEdits } from '../../../domain/planner/plannerEdits';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePlan } from '../../../hooks/usePlan';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectPaycheckOverride } from '../../../store/selectors/paychecks';
import { usePlanner } from './usePlanner';

/**
 * Returns the `useAsyncAction` that saves the plan. `run()` then shows its Payday Promise, and
 * `run(payday)` opens the planner for that expected payday instead.
 */
export function useSavePlan() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { createId } = useServices().crypto;
  const { plan, store, actions } = usePlanner();
  const savedOverride = usePlan((state) => selectPaycheckOverride(state, plan.paycheckId));

  return useAsyncAction(async (payday) => {
    const { edits } = store.getState();
    await actions.commitChanges(buildPlanChangesFromEdits(plan, edits, { savedOverride, createId }));
    playSuccessHaptic();

    if (payday) {
      showToast(t('paychecks.rescue.saved'));
      navigation.replace('PaycheckPlanner', { earnerId: payday.earnerId, date: payday.date });
      return;
    }
    // Returns to the Payday Promise from which a correction started, or else replaces the planner.
    navigation.popTo('PaydayPromise', { paycheckId: plan.paycheckId });
  });
}
