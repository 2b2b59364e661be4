// `orderedLines` is `plan.protectedLines`, in their default order or as the user rearranged them.

import { sumBy } from '../arrays';
import { sumExpectedPay } from '../paydays';
import { allocateInOrder, getLineAmount } from './planAmounts';

/** Returns `amounts` that cover `orderedLines` greedily from `paycheckAmount` and clear every other line. */
export function allocateRescueCoverage(plan, orderedLines, paycheckAmount) {
  const clearedAmounts = Object.fromEntries(plan.lines.map((line) => [line.key, 0]));
  return {
    ...clearedAmounts,
    ...allocateInOrder(orderedLines, paycheckAmount, (line) => line.requiredAmount),
  };
}

function isCoveredByExpectedPay(shortItems, expectedPaydays) {
  return shortItems.every(({ dueDate }) => {
    const itemsDueByThen = shortItems.filter((item) => item.dueDate <= dueDate);
    return sumBy(itemsDueByThen, 'shortfall') <= sumExpectedPay(expectedPaydays, dueDate);
  });
}

/**
 * Returns `{ items, coveredAmount, shortfall, coveringPayday }` for the entered `amounts`.
 * - `items`: `orderedLines`, each with `coveredAmount`, `shortfall` and `expectedPayday`, which is the first
 *   payday on or before a short item's due date, or `null`.
 * - `coveringPayday`: the next expected payday when expected pay covers every shortfall in time, or `null`.
 */
export function summarizeRescue(plan, orderedLines, amounts) {
  const items = orderedLines.map((line) => {
    const coveredAmount = Math.min(line.requiredAmount, getLineAmount(line, amounts));
    const shortfall = line.requiredAmount - coveredAmount;
    const payday = plan.expectedPaydays.find(({ date }) => shortfall > 0 && date <= line.dueDate);
    return { ...line, coveredAmount, shortfall, expectedPayday: payday ?? null };
  });
  const shortItems = items.filter((item) => item.shortfall > 0);
  const isCovered = shortItems.length > 0 && isCoveredByExpectedPay(shortItems, plan.expectedPaydays);

  return {
    items,
    coveredAmount: sumBy(items, 'coveredAmount'),
    shortfall: sumBy(items, 'shortfall'),
    coveringPayday: isCovered ? plan.expectedPaydays[0] : null,
  };
}

export function hasSameOrder(lines, otherLines) {
  return lines.every((line, index) => line.key === otherLines[index].key);
}

/** Returns the `{ order, targetIds }` with which an override records `orderedLines`. */
export function describeOrder(orderedLines) {
  return {
    order: orderedLines.map((line) => line.key),
    targetIds: orderedLines.map((line) => line.targetId),
  };
}

function getRank({ order, targetIds }, line) {
  if (order.includes(line.key)) return order.indexOf(line.key);

  // The keys of one target differ only in their due month.
  const targetKeys = order.filter((key, index) => targetIds[index] === line.targetId).sort();
  return targetKeys.length > 0 ? order.indexOf(targetKeys.at(-1)) : order.length;
}

/**
 * Returns `plan.protectedLines` in the order of the `rescueOverrides` record `override`. A line of another
 * month takes the position of the latest month of its debt or bill. Items that `override` lacks come last.
 */
export function applyRescueOverride(plan, override) {
  return [...plan.protectedLines].sort((left, right) => getRank(override, left) - getRank(override, right));
}

/**
 * Logs `orderedLines` as an override; save it together with the plan. Returns no change when the order is
 * the one in force: that of `savedOverride`, this paycheck's latest override, or else the default.
 */
export function buildRescueOverrideChanges(plan, { orderedLines, savedOverride }, { createId }) {
  const currentLines = savedOverride ? applyRescueOverride(plan, savedOverride) : plan.protectedLines;
  if (hasSameOrder(orderedLines, currentLines)) return [];

  const fields = { paycheckId: plan.paycheckId, ...describeOrder(orderedLines) };
  return [{ collection: 'rescueOverrides', recordId: createId(), fields }];
}
