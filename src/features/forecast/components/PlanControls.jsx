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
  const replacePlan = useAsyncAction(async (changes, message) => {
    await saveChanges(changes);
    playSuccessHaptic();
    showToast(message, { action: { label: t('common.actions.undo'), onPress: restorePlan.run } });
  });

  function choosePlan() {
    const changes = buildChoosePayoffPlanChanges(choices, debts, { today, userId, previousPlan: payoffPlan });
    replacePlan.run(changes, t('forecast.plan.chosen'));
  }

  function stopPlan() {
    // Until they are edited, the choices follow the plan and would reset with it.
    onChange(choices);
    replacePlan.run(buildSetPayoffPlanChanges(null), t('forecast.plan.stopped'));
  }

  return (
    <>
      <ErrorBanner error={replacePlan.error ?? restorePlan.error} />
      {isPro && !isPlanShown && (
        <Button label={t('forecast.plan.use')} isLoading={replacePlan.isRunning} onPress={choosePlan} />
      )}
      {planChoices && (
        <ChosenPlanCard
          payoffPlan={payoffPlan}
          planChoices={planChoices}
          onShow={isPlanShown ? undefined : () => onChange(planChoices)}
          onStop={stopPlan}
        />
      )}
    </>
  );
}
