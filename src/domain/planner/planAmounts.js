// The planner's `input` is `{ paycheckAmount, amounts }`, where `amounts` maps a line's key to the amount
// entered for it. These functions read only the plan's lines, so they can run on every keystroke.

export function getLineAmount(line, amounts) {
  return amounts[line.key] ?? line.defaultAmount;
}

export function sumLineAmounts(lines, amounts) {
  return lines.reduce((total, line) => total + getLineAmount(line, amounts), 0);
}

/** Returns `amounts` entries that split `availableAmount` over `lines` in order, each up to its limit. */
export function allocateInOrder(lines, availableAmount, getLimit) {
  const amounts = {};
  let remainingAmount = Math.max(0, availableAmount);
  for (const line of lines) {
    amounts[line.key] = Math.min(getLimit(line), remainingAmount);
    remainingAmount -= amounts[line.key];
  }
  return amounts;
}

function getLeftToAssign(plan, { paycheckAmount, amounts }) {
  return paycheckAmount - sumLineAmounts(plan.lines, amounts);
}

/**
 * Returns `{ leftToAssign, isRescue, belowMinimumKeys, canSave }`. `leftToAssign` is negative when the plan
 * is over. `belowMinimumKeys` names the protected lines under their `requiredAmount` outside Debt Rescue.
 */
export function checkPlan(plan, input) {
  const leftToAssign = getLeftToAssign(plan, input);
  const hasAmount = input.paycheckAmount > 0;
  const isRescue = hasAmount && input.paycheckAmount < plan.essentialsTotal;
  const belowMinimumKeys = plan.protectedLines
    .filter((line) => !isRescue && getLineAmount(line, input.amounts) < line.requiredAmount)
    .map((line) => line.key);
  const canSave = hasAmount && leftToAssign === 0 && belowMinimumKeys.length === 0;
  return { leftToAssign, isRescue, belowMinimumKeys, canSave };
}

/** Returns what the protected and set-aside lines leave for buckets and extra to debt. */
export function getFlexibleAmount(plan, input) {
  return Math.max(0, getLeftToAssign(plan, input) + sumLineAmounts(plan.flexibleLines, input.amounts));
}

/** "Put the rest here": returns `amounts` with `line` raised or lowered so that the plan balances. */
export function assignRestToLine(plan, input, line) {
  const amount = getLineAmount(line, input.amounts) + getLeftToAssign(plan, input);
  return { ...input.amounts, [line.key]: Math.max(0, amount) };
}

/**
 * "Same as last time": returns `amounts` with the extra lines of the earner's previous plan, filled in order
 * as far as this paycheck reaches. Requires `plan.previousAmounts`.
 */
export function copyPreviousAmounts(plan, input) {
  const extraLines = plan.lines.filter((line) => line.kind === 'extra');
  const availableAmount = getLeftToAssign(plan, input) + sumLineAmounts(extraLines, input.amounts);
  const getPreviousAmount = (line) => plan.previousAmounts[line.key] ?? 0;
  return { ...input.amounts, ...allocateInOrder(extraLines, availableAmount, getPreviousAmount) };
}

/** Whether every extra line holds what it did in the previous plan. Requires `plan.previousAmounts`. */
export function matchesPreviousAmounts(plan, { amounts }) {
  return plan.lines
    .filter((line) => line.kind === 'extra')
    .every((line) => getLineAmount(line, amounts) === (plan.previousAmounts[line.key] ?? 0));
}
