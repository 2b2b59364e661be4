import { useTranslation } from 'react-i18next';

import { buildChoosePayoffPlanChanges, buildSetPayoffPlanChanges } from '../../../domain/payoff/payoffPlan';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePlan } from '../../../hooks/usePlan';
import { useToast } from '../../../hooks/useToast';
import { selectForecastDebts, selectPayoffPlan, selectPlanChoices } from '../../../store/selectors/forecast';
import { selectUserId } from '../../../store/selectors/members';

/** Returns the async action that keeps the plan's choices and takes today's debts as its baseline. */
export function useRestartPlan() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const payoffPlan = usePlan(selectPayoffPlan);
  const choices = usePlan(selectPlanChoices);
  const debts = usePlan(selectForecastDebts);
  const userId = usePlan(selectUserId);
  const today = usePlan((state) => state.today);
  const saveChanges = usePlan((state) => state.saveChanges);

  const undoAction = useAsyncAction((previousPlan) => saveChanges(buildSetPayoffPlanChanges(previousPlan)));
  const restartAction = useAsyncAction(async () => {
    await saveChanges(
      buildChoosePayoffPlanChanges(choices, debts, { today, userId, previousPlan: payoffPlan }),
    );
    showToast(t('progress.standing.restarted'), {
      action: { label: t('common.actions.undo'), onPress: () => undoAction.run(payoffPlan) },
    });
  });

  return { ...restartAction, error: restartAction.error ?? undoAction.error };
}
