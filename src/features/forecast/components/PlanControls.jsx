import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import {
  areChoicesEqual,
  buildChoosePayoffPlanChanges,
  buildSetPayoffPlanChanges,
} from '../../../domain/payoff/payoffPlan';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { useToast } from '../../../hooks/useToast';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectForecastDebts, selectPayoffPlan, selectPlanChoices } from '../../../store/selectors/forecast';
import { selectUserId } from '../../../store/selectors/members';
import ChosenPlanCard from './ChosenPlanCard';

/** Makes `choices` the couple's plan, and shows the plan in use. `onChange(choices)` returns to that plan. */
export default function PlanControls({ choices, onChange }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { isPro } = useProAccess();
  const saveChanges = usePlan((state) => state.saveChanges);
  const today = usePlan((state) => state.today);
  const userId = usePlan(selectUserId);
  const debts = usePlan(selectForecastDebts);
  const payoffPlan = usePlan(selectPayoffPlan);
  const planChoices = usePlan(selectPlanChoices);
  const isPlanShown = planChoices !== null && areChoicesEqual(planChoices, choices);

  const restorePlan = useAsyncAction(() => saveChanges(buildSetPayoffPlanChanges(payoffPlan)));
  const undoAction = { label: t('common.actions.undo'), onPress: restorePlan.run };

  const choosePlan = useAsyncAction(async () => {
    await saveChanges(
      buildChoosePayoffPlanChanges(choices, debts, { today, userId, previousPlan: payoffPlan }),
    );
    playSuccessHaptic();
    showToast(t('forecast.plan.chosen'), { action: undoAction });
  });

  const stopPlan = useAsyncAction(async () => {
    // Until they are edited, the choices follow the plan and would reset with it.
    onChange(choices);
    await saveChanges(buildSetPayoffPlanChanges(null));
    showToast(t('forecast.plan.stopped'), { tone: 'info', action: undoAction });
  });

  return (
    <>
      <ErrorBanner error={choosePlan.error ?? stopPlan.error ?? restorePlan.error} />
      {isPro && !isPlanShown && (
        <Button label={t('forecast.plan.use')} isLoading={choosePlan.isRunning} onPress={choosePlan.run} />
      )}
      {planChoices && (
        <ChosenPlanCard
          payoffPlan={payoffPlan}
          planChoices={planChoices}
          onShow={isPlanShown ? undefined : () => onChange(planChoices)}
          onStop={stopPlan.run}
        />
      )}
    </>
  );
}
