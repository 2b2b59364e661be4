import { createContext, useContext } from 'react';
import { weakMapMemoize } from 'reselect';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { resolveRegularInput, resolveRescueInput } from '../../../domain/planner/plannerEdits';

// Every row's selector runs on each keystroke, so the rows share one result.
const getRegularInput = weakMapMemoize(resolveRegularInput);
const getRescueInput = weakMapMemoize(resolveRescueInput);

export const PlannerContext = createContext(null);

/**
 * Returns `{ plan, isRescue, store, actions }`, none of which changes on a keystroke. `isRescue` is true when
 * the paycheck is below the Essentials and its amount is not being typed.
 */
export function usePlanner() {
  return useContext(PlannerContext);
}

/** Selects from the planner's store. Results are compared shallowly. */
export function usePlannerState(selector) {
  return useStore(usePlanner().store, useShallow(selector));
}

/** Selects from the planner's `input`, `{ paycheckAmount, amounts }`. Results are compared shallowly. */
export function usePlannerInput(selector) {
  const { plan, isRescue } = usePlanner();
  const getInput = isRescue ? getRescueInput : getRegularInput;
  return usePlannerState((state) => selector(getInput(plan, state.edits)));
}
