/**
 * A plan line is a row of the planner:
 * - `key`: unique in its plan, and stable while the paycheck's date, earner and amount change.
 * - `kind`: 'protected', 'setAside', 'recurring' or 'extra' (any other bucket line, or extra to a debt).
 * - `targetType`, `targetId`, `name`, `target` (the debt or bucket summary).
 * - `dueMonth`, `dueDate`, `obligationAmount`: `null` unless it serves an obligation.
 * - `fundedAmount`, `requiredAmount`: the parts of that obligation that other paychecks or payments do and do
 *   not fund; 0 for other lines.
 * - `isPastDue`; `isCarried`: an earlier paycheck left the obligation short or skipped it.
 * - `occurrenceDate`: `null` unless it is recurring.
 * - `defaultAmount`: its amount until the user enters one.
 * - `confirmedAmount`, `isSkipped`: what has become of the line in a saved plan.
 */

import { sumBy } from '../arrays';
import { listOccurrencesToPlan } from '../buckets/recurring';
import { isDueInPayPeriod, listObligations } from '../ledger/obligations';
import { filterPlannedAssignments } from '../ledger/planIndex';
import { describeTarget, getActivationDate, isActiveTarget, isEssentialTarget } from '../ledger/targets';

/** Accepts a plan line, a paycheck's line or an assignment. */
export function getLineKey({ targetId, kind, dueMonth, occurrenceDate }) {
  const period = dueMonth ?? occurrenceDate;
  return period ? `${targetId}-${kind}-${period}` : `${targetId}-${kind}`;
}

export function createPlanLine(target, fields) {
  const line = {
    ...describeTarget(target),
    dueMonth: null,
    dueDate: null,
    occurrenceDate: null,
    obligationAmount: null,
    fundedAmount: 0,
    requiredAmount: 0,
    defaultAmount: 0,
    confirmedAmount: 0,
    isSkipped: false,
    isPastDue: false,
    isCarried: false,
    ...fields,
  };
  return { ...line, key: getLineKey(line) };
}

/** Whether money added to `line` could be confirmed. Otherwise it would be skipped or released at once. */
export function canRaiseLine({ isSkipped, dueMonth, target }) {
  if (isSkipped) return false;
  return dueMonth ? isEssentialTarget(target) : isActiveTarget(target);
}

/**
 * Returns `{ fundedAmount, requiredAmount }` for a line of `kind` that serves `obligation`. Saving replaces the
 * lines of `paycheckId`, so what they fund now counts as unfunded.
 */
export function getLineFunding(obligation, paycheckId, kind) {
  const ownLines = obligation.lines.filter((line) => line.paycheckId === paycheckId);
  const replacedLine = ownLines.find((line) => line.kind === kind);
  const ownPaidAmount = replacedLine ? Math.min(replacedLine.actual, replacedLine.planned) : 0;
  const otherFunding = obligation.fundedAmount - sumBy(ownLines, 'openAmount') - ownPaidAmount;
  const requiredAmount = Math.max(0, obligation.amount - otherFunding);
  return { fundedAmount: obligation.amount - requiredAmount, requiredAmount };
}

function wasProtectedEarlier(obligation, planIndex, { paycheckId, date }) {
  return obligation.lines.some(
    (line) =>
      line.kind === 'protected' &&
      line.paycheckId !== paycheckId &&
      planIndex.paychecksById.get(line.paycheckId).date <= date,
  );
}

function hasSavedSetAside(obligation, paycheckId) {
  return obligation.lines.some((line) => line.kind === 'setAside' && line.paycheckId === paycheckId);
}

/**
 * Returns a line for each obligation due by `period.endDate`, by priority: 'protected' when it is carried
 * or due in the pay period, otherwise 'setAside'.
 */
export function listObligationLines(ledger, period) {
  return listObligations(ledger, period.date, period.endDate).flatMap((obligation) => {
    const isCarried =
      wasProtectedEarlier(obligation, ledger.planIndex, period) &&
      !hasSavedSetAside(obligation, period.paycheckId);
    const isProtected = isCarried || isDueInPayPeriod(obligation, period.date, period.nextPayday);
    if (!isProtected && obligation.dueDate > period.endDate) return [];

    const kind = isProtected ? 'protected' : 'setAside';
    const { fundedAmount, requiredAmount } = getLineFunding(obligation, period.paycheckId, kind);
    return createPlanLine(obligation.target, {
      kind,
      dueMonth: obligation.dueMonth,
      dueDate: obligation.dueDate,
      obligationAmount: obligation.originalAmount,
      fundedAmount,
      requiredAmount,
      defaultAmount: isProtected ? requiredAmount : 0,
      isPastDue: obligation.isPastDue,
      isCarried,
    });
  });
}

// Debt Rescue clears every prefill, which is not a choice to go without an occurrence that is still ahead.
function wasClearedByRescue({ paychecksById }, assignment, date) {
  const { planned, occurrenceDate, paycheckId } = assignment;
  return planned === 0 && occurrenceDate >= date && paychecksById.get(paycheckId).isRescue;
}

/** Returns a prefilled line for each recurring occurrence in `period` that no other paycheck has planned. */
export function listRecurringLines({ targets, planIndex }, { paycheckId, date, nextPayday }) {
  const lines = targets
    .filter((target) => target.recurring && isActiveTarget(target))
    .flatMap((bucket) =>
      listOccurrencesToPlan(bucket.recurring, date, nextPayday).map((occurrenceDate) =>
        createPlanLine(bucket, { kind: 'recurring', occurrenceDate, defaultAmount: bucket.recurring.amount }),
      ),
    )
    .filter((line) => line.occurrenceDate >= getActivationDate(line.target));

  const occurrenceDates = new Set(lines.map((line) => line.occurrenceDate));
  const otherAssignments = planIndex.assignments.filter(
    (assignment) => occurrenceDates.has(assignment.occurrenceDate) && assignment.paycheckId !== paycheckId,
  );
  const plannedKeys = filterPlannedAssignments(planIndex, otherAssignments)
    .filter((assignment) => !wasClearedByRescue(planIndex, assignment, date))
    .map(getLineKey);
  return lines.filter((line) => !plannedKeys.includes(line.key));
}

/** Returns an empty 'extra' line for each active bucket, then each active debt. */
export function listExtraLines({ targets }) {
  return targets.filter(isActiveTarget).map((target) => createPlanLine(target, { kind: 'extra' }));
}
