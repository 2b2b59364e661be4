import { createSelector } from 'reselect';

import {
  findOwnDraft,
  getDefaultPaycheckAmount,
  getPaycheckDefaults,
} from '../../domain/planner/paycheckDefaults';
import { getInitialEdits } from '../../domain/planner/plannerEdits';
import { preparePlan } from '../../domain/planner/preparePlan';
import { selectReadOnlyBucketIds } from './entitlement';
import { selectPaycheckOverride, selectPlannerContext } from './paychecks';

/** The record of the paycheck `paycheckId`, deleted or not, or `null`. */
export function selectPaycheckRecord(state, paycheckId) {
  return state.records.paychecks.findLast((paycheck) => paycheck.id === paycheckId) ?? null;
}

/**
 * `(state, values)`: the result of `preparePlan` with `defaultPaycheckAmount`. A bucket that is read-only
 * after a lapse gets no new line, and `readOnlyBucketCount` counts those.
 */
export const selectPlannerPlan = createSelector(
  [selectPlannerContext, selectReadOnlyBucketIds, (state, values) => values],
  (context, readOnlyBucketIds, values) => {
    const plan = preparePlan(context, values);
    const isOffered = (line) =>
      line.kind !== 'extra' || line.defaultAmount > 0 || !readOnlyBucketIds.has(line.targetId);
    const lines = plan.lines.filter(isOffered);

    return {
      ...plan,
      lines,
      flexibleLines: plan.flexibleLines.filter(isOffered),
      readOnlyBucketCount: plan.lines.length - lines.length,
      defaultPaycheckAmount: getDefaultPaycheckAmount(context, values.earnerId),
    };
  },
);

function selectPaycheckDefaults(state, params) {
  const context = selectPlannerContext(state);
  if (params.paycheckId || params.earnerId || params.date) return getPaycheckDefaults(context, params);

  return getPaycheckDefaults(context, { paycheckId: findOwnDraft(context)?.id });
}

/**
 * `{ values, edits, openedPaycheck }` with which the planner opens for its route's `params`. Without any, the
 * user's current draft is resumed. A new paycheck gets `newPaycheckId`, and its `openedPaycheck` is `null`.
 */
export function selectInitialPlannerState(state, params, newPaycheckId) {
  const { amount, paycheckId, ...period } = selectPaycheckDefaults(state, params);
  const values = { ...period, paycheckId: paycheckId ?? newPaycheckId };
  const openedPaycheck = selectPaycheckRecord(state, paycheckId);
  const override = selectPaycheckOverride(state, paycheckId);
  const edits = getInitialEdits(selectPlannerPlan(state, values), openedPaycheck, override);
  return { values, edits, openedPaycheck };
}
