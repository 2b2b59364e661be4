/**
 * `edits` is what the user has entered in the planner. The rest is derived from the plan, so it follows the
 * records while the planner is open. Every map is from a line's key to its amount.
 * - `paycheckAmount`: `null` while `plan.defaultPaycheckAmount` applies.
 * - `amounts`: the lines entered outside Debt Rescue. They survive a visit to it.
 * - `keptAmounts`: what Debt Rescue gives to lines that are not protected.
 * - `coveredAmounts`: the protected lines of Debt Rescue, or `null` while they are filled in order.
 * - `rescueOrder`: `{ order, targetIds }` as in an override, or `null` for the default order.
 */

import { moveItem } from '../moveItem';
import { assignRestToLine, copyPreviousAmounts, getLineAmount, sumLineAmounts } from './planAmounts';
import { buildSaveDraftChanges, buildSavePlanChanges } from './planChanges';
import {
  allocateRescueCoverage,
  applyRescueOverride,
  buildRescueOverrideChanges,
  describeOrder,
} from './rescue';
import { suggestSetAside } from './setAside';

const NO_EDITS = {
  paycheckAmount: null,
  amounts: {},
  keptAmounts: {},
  coveredAmounts: null,
  rescueOrder: null,
};

function mapLineAmounts(lines, getAmount) {
  return Object.fromEntries(lines.map((line) => [line.key, getAmount(line)]));
}

function copyLineAmounts(edits, lines, amounts) {
  return { ...edits, amounts: { ...edits.amounts, ...mapLineAmounts(lines, ({ key }) => amounts[key]) } };
}

function getPaycheckAmount(plan, edits) {
  return edits.paycheckAmount ?? plan.defaultPaycheckAmount ?? 0;
}

/** Returns what the paycheck lacks for the Essentials, or 0 while it has no amount. */
export function getEssentialsShortfall(plan, edits) {
  const paycheckAmount = getPaycheckAmount(plan, edits);
  return paycheckAmount > 0 ? Math.max(0, plan.essentialsTotal - paycheckAmount) : 0;
}

export function needsRescue(plan, edits) {
  return getEssentialsShortfall(plan, edits) > 0;
}

export function listRescueLines(plan, rescueOrder) {
  return rescueOrder ? applyRescueOverride(plan, rescueOrder) : plan.protectedLines;
}

/** Returns the planner's `input` outside Debt Rescue, where no protected line is below what it requires. */
export function resolveRegularInput(plan, edits) {
  const protectedAmounts = mapLineAmounts(plan.protectedLines, (line) =>
    Math.max(line.requiredAmount, getLineAmount(line, edits.amounts)),
  );
  return {
    paycheckAmount: getPaycheckAmount(plan, edits),
    amounts: { ...edits.amounts, ...protectedAmounts },
  };
}

// An obligation can shrink after `coveredAmount` was entered. A skipped line keeps its saved amount.
function limitCoverage({ requiredAmount, defaultAmount }, coveredAmount) {
  return Math.min(coveredAmount, Math.max(requiredAmount, defaultAmount));
}

/** Returns the planner's `input` in Debt Rescue, where what is not kept covers the protected lines in order. */
export function resolveRescueInput(plan, edits) {
  const paycheckAmount = getPaycheckAmount(plan, edits);
  const keptTotal = plan.lines.reduce((total, line) => total + (edits.keptAmounts[line.key] ?? 0), 0);
  const orderedLines = listRescueLines(plan, edits.rescueOrder);
  const allocatedAmounts = allocateRescueCoverage(plan, orderedLines, paycheckAmount - keptTotal);
  const protectedAmounts = mapLineAmounts(plan.protectedLines, (line) =>
    limitCoverage(line, edits.coveredAmounts?.[line.key] ?? allocatedAmounts[line.key]),
  );
  return { paycheckAmount, amounts: { ...allocatedAmounts, ...edits.keptAmounts, ...protectedAmounts } };
}

function resolveInput(plan, edits) {
  return needsRescue(plan, edits) ? resolveRescueInput(plan, edits) : resolveRegularInput(plan, edits);
}

/**
 * Returns `edits` with `line` at `amount`. In Debt Rescue, editing a protected line fixes the others, so that
 * the freed amount is left to assign instead of flowing to the next item.
 */
export function setLineAmount(plan, edits, line, amount) {
  if (!needsRescue(plan, edits)) return { ...edits, amounts: { ...edits.amounts, [line.key]: amount } };
  if (line.kind !== 'protected') {
    return { ...edits, keptAmounts: { ...edits.keptAmounts, [line.key]: amount } };
  }

  const { amounts } = resolveRescueInput(plan, edits);
  const coveredAmounts = mapLineAmounts(plan.protectedLines, ({ key }) => amounts[key]);
  return { ...edits, coveredAmounts: { ...coveredAmounts, [line.key]: amount } };
}

/** Returns `edits` with what is left added to `line`, or what is over taken from it. */
export function balanceOnLine(plan, edits, line) {
  const amounts = assignRestToLine(plan, resolveInput(plan, edits), line);
  return setLineAmount(plan, edits, line, amounts[line.key]);
}

/** Returns `edits` after "Same as last time". */
export function repeatPreviousPlan(plan, edits) {
  const amounts = copyPreviousAmounts(plan, resolveRegularInput(plan, edits));
  return copyLineAmounts(edits, plan.flexibleLines, amounts);
}

/** Returns `edits` with the set-aside that `suggestSetAside` offers. */
export function acceptSetAside(plan, edits) {
  const { lines, amounts } = suggestSetAside(plan, resolveRegularInput(plan, edits));
  return copyLineAmounts(edits, lines, amounts);
}

/** Returns `edits` with Debt Rescue filled anew in the order of `orderedLines`. */
export function setRescueOrder(edits, orderedLines) {
  return { ...edits, coveredAmounts: null, rescueOrder: describeOrder(orderedLines) };
}

export function moveRescueLine(plan, edits, line, toIndex) {
  const lines = listRescueLines(plan, edits.rescueOrder);
  const fromIndex = lines.findIndex(({ key }) => key === line.key);
  return setRescueOrder(edits, moveItem(lines, fromIndex, toIndex));
}

function restoreRescueAmounts(plan, edits) {
  const getSavedAmount = (line) => line.defaultAmount;
  const keptLines = plan.lines.filter((line) => line.kind !== 'protected');
  const editsInOrder = { ...edits, keptAmounts: mapLineAmounts(keptLines, getSavedAmount) };

  const { amounts } = resolveRescueInput(plan, editsInOrder);
  const wasFilledInOrder = plan.protectedLines.every((line) => amounts[line.key] === line.defaultAmount);
  // An Essential that was added or raised since the save defaults to its full amount.
  const isOutdated = sumLineAmounts(plan.lines, {}) > edits.paycheckAmount;
  if (wasFilledInOrder || isOutdated) return editsInOrder;
  return { ...editsInOrder, coveredAmounts: mapLineAmounts(plan.protectedLines, getSavedAmount) };
}

/** Returns the `edits` with which the planner opens. `paycheck` and its `override` are records or `null`. */
export function getInitialEdits(plan, paycheck, override) {
  if (!paycheck?.amount) return NO_EDITS;

  const rescueOrder = paycheck.status === 'draft' ? (paycheck.draftRescueOrder ?? null) : override;
  const edits = { ...NO_EDITS, paycheckAmount: paycheck.amount, rescueOrder };
  return paycheck.isRescue ? restoreRescueAmounts(plan, edits) : edits;
}

/** Saves the plan, and logs a Debt Rescue order that differs from that of `savedOverride` or the default. */
export function buildPlanChangesFromEdits(plan, edits, { savedOverride, createId }) {
  const planChanges = buildSavePlanChanges(plan, resolveInput(plan, edits));
  if (!needsRescue(plan, edits)) return planChanges;

  const orderedLines = listRescueLines(plan, edits.rescueOrder);
  return [...planChanges, ...buildRescueOverrideChanges(plan, { orderedLines, savedOverride }, { createId })];
}

/** Saves a draft. Its order is not an override yet, so the paycheck's `draftRescueOrder` field holds it. */
export function buildDraftChangesFromEdits(plan, edits) {
  const [paycheckChange, ...lineChanges] = buildSaveDraftChanges(plan, resolveInput(plan, edits));
  const fields = { ...paycheckChange.fields, draftRescueOrder: edits.rescueOrder };
  return [{ ...paycheckChange, fields }, ...lineChanges];
}
