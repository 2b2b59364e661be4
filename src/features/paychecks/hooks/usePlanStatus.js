import { checkPlan } from '../../../domain/planner/planAmounts';
import { getEssentialsShortfall } from '../../../domain/planner/plannerEdits';
import { usePlanner, usePlannerInput, usePlannerState } from './usePlanner';

/**
 * Returns the counter's `{ status, amount }`. `status` is 'empty' (no paycheck amount), 'short' (below the
 * Essentials, unless `isRescueOpen`), 'over', 'invalid' (a line's text is no amount), 'under' or 'balanced'.
 */
export function usePlanStatus({ isRescueOpen }) {
  const { plan } = usePlanner();
  const hasAmount = usePlannerInput((input) => input.paycheckAmount > 0);
  const leftToAssign = usePlannerInput((input) => checkPlan(plan, input).leftToAssign);
  const shortfall = usePlannerState((state) => getEssentialsShortfall(plan, state.edits));
  const hasInvalidLine = usePlannerState((state) => state.invalidLineCount > 0);

  if (!hasAmount) return { status: 'empty', amount: 0 };
  if (shortfall > 0 && !isRescueOpen) return { status: 'short', amount: shortfall };
  if (leftToAssign < 0) return { status: 'over', amount: -leftToAssign };
  if (hasInvalidLine) return { status: 'invalid', amount: leftToAssign };
  return { status: leftToAssign > 0 ? 'under' : 'balanced', amount: leftToAssign };
}
