import { useContext, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { needsRescue } from '../../../domain/planner/plannerEdits';
import { usePlan } from '../../../hooks/usePlan';
import { AppContext } from '../../../store/AppContext';
import { selectPlannerPlan } from '../../../store/selectors/planner';
import EssentialSheet from '../components/planner/EssentialSheet';
import ExitGuard from '../components/planner/ExitGuard';
import PlannerView from '../components/planner/PlannerView';
import RescueView from '../components/rescue/RescueView';
import { PlannerContext } from '../hooks/usePlanner';
import { createPlannerStore } from '../plannerStore';

/** The planner and Debt Rescue edit the same unsaved plan, so they are two views of one route. */
export default function PaycheckPlannerScreen({ route }) {
  const app = useContext(AppContext);
  const [store] = useState(() => createPlannerStore(app, route.params));
  const actions = useStore(store, (state) => state.actions);
  const values = useStore(store, (state) => state.values);
  const plan = usePlan((state) => selectPlannerPlan(state, values));

  const isRescue = useStore(store, (state) => !state.isEditingAmount && needsRescue(plan, state.edits));
  const isRescueOpen = useStore(store, (state) => isRescue && !state.isRescueDismissed);
  const planner = useMemo(() => ({ plan, isRescue, store, actions }), [plan, isRescue, store, actions]);

  return (
    <PlannerContext value={planner}>
      {isRescueOpen ? <RescueView /> : <PlannerView />}
      <EssentialSheet />
      <ExitGuard isRescueOpen={isRescueOpen} />
    </PlannerContext>
  );
}
