import { sumBy } from '../arrays';
import { addDays, getLaterDate } from '../dates';
import { LOOKAHEAD_DAYS } from '../ledger/obligations';
import { findDuplicatePaycheckId, listAssignments } from '../ledger/planIndex';
import { getNextHouseholdPayday, listExpectedPaydays } from '../paydays';
import { getLineKey, listExtraLines, listObligationLines, listRecurringLines } from './planLines';
import { restoreSavedAmounts } from './savedLines';
import { calculateUnassignedBalance } from './unassignedBalance';

// A pay schedule or a member can have changed since the save, so a correction keeps its period if it can.
function canKeepSavedPeriod(savedPaycheck, { earnerId, date }) {
  return (
    savedPaycheck.earnerId === earnerId &&
    savedPaycheck.date === date &&
    savedPaycheck.nextPaydayOverride === null
  );
}

function getDefaultNextPayday(members, paychecks, { savedPaycheck, earnerId, date }) {
  const isCorrection = savedPaycheck?.status === 'planned';
  if (isCorrection && canKeepSavedPeriod(savedPaycheck, { earnerId, date })) return savedPaycheck.nextPayday;

  // The paydays of later paychecks were still to come on the `date` of a corrected one.
  const receivedPaychecks = isCorrection ? paychecks.filter((paycheck) => paycheck.date <= date) : paychecks;
  return getNextHouseholdPayday(members, receivedPaychecks, date)?.date ?? null;
}

// Returns the latest due date for which a paycheck on `date` can have a line.
function getLastDueDate(date, nextPayday, today) {
  // An Essential that was added after `date` has its first obligation within a month of `today`.
  if (nextPayday === null) return addDays(getLaterDate(date, today), LOOKAHEAD_DAYS);
  return getLaterDate(addDays(date, LOOKAHEAD_DAYS), addDays(nextPayday, -1));
}

function getPayPeriod({ ledger, members }, { paycheckId, earnerId, date, nextPaydayOverride = null }) {
  const { paychecksById, plannedPaychecks } = ledger.planIndex;
  const savedPaycheck = paychecksById.get(paycheckId);
  const paychecks = [...plannedPaychecks.filter(({ id }) => id !== paycheckId), { earnerId, date }];

  const defaultNextPayday = getDefaultNextPayday(members, paychecks, { savedPaycheck, earnerId, date });
  const nextPayday = nextPaydayOverride ?? defaultNextPayday;

  const endDate = getLastDueDate(date, nextPayday, ledger.today);
  const expectedPaydays = listExpectedPaydays(members, paychecks, date, endDate);
  return {
    paycheckId,
    earnerId,
    date,
    nextPayday,
    defaultNextPayday,
    nextPaydayOverride,
    endDate,
    expectedPaydays,
  };
}

// An Essential bill is planned through its obligation, and a prefilled bucket through its recurring line.
function removeUnneededLines(lines) {
  const prefilledIds = new Set(
    lines.filter((line) => line.kind === 'recurring').map((line) => line.targetId),
  );
  return lines.filter((line) => {
    if (line.defaultAmount > 0 || line.kind === 'recurring') return true;
    if (line.dueMonth) return line.requiredAmount > 0;
    return !line.target.essential && !prefilledIds.has(line.targetId);
  });
}

// A paycheck that went wholly to Essentials has nothing to repeat. The same earner's is preferred.
function findPreviousPaycheck(planIndex, { paycheckId, earnerId, date }) {
  const { plannedPaychecks } = planIndex;
  const isRepeatable = (paycheck) =>
    paycheck.date <= date &&
    paycheck.id !== paycheckId &&
    !paycheck.isRescue &&
    listAssignments(planIndex, paycheck).some(({ kind }) => kind === 'extra');

  const ownPaycheck = plannedPaychecks.findLast(
    (paycheck) => paycheck.earnerId === earnerId && isRepeatable(paycheck),
  );
  return ownPaycheck ?? plannedPaychecks.findLast(isRepeatable);
}

// An extra to a debt is repeated only as far as that debt still needs it.
function findPreviousAmounts(ledger, plan) {
  const previousPaycheck = findPreviousPaycheck(ledger.planIndex, plan);
  if (!previousPaycheck) return null;

  const assignments = listAssignments(ledger.planIndex, previousPaycheck);
  const plannedByKey = new Map(assignments.map((assignment) => [getLineKey(assignment), assignment.planned]));
  const getLimit = ({ targetType, target }) =>
    targetType === 'debt' ? calculateUnassignedBalance(ledger, plan, target) : Infinity;

  const amountEntries = plan.lines
    .filter((line) => line.kind === 'extra' && plannedByKey.has(line.key))
    .map((line) => [line.key, Math.min(plannedByKey.get(line.key), getLimit(line))])
    .filter(([, amount]) => amount > 0);
  return amountEntries.length > 0 ? Object.fromEntries(amountEntries) : null;
}

/**
 * Derives everything about a plan that does not depend on typed amounts, so a keystroke need not call it.
 * `context` is the result of `selectPlannerContext`. `values` is `{ paycheckId, earnerId, date,
 * nextPaydayOverride? }`, where `paycheckId` is a new id, or that of a draft or paycheck to reopen.
 *
 * Returns `values` with:
 * - `nextPayday`, and `defaultNextPayday`, which applies without an override: `null` when none is known.
 * - `expectedPaydays`: the unrecorded paydays from `date` on.
 * - `lines` (see planLines.js), also split into `protectedLines` (by priority), `setAsideLines` (candidates;
 *   show those with an amount) and `flexibleLines` (recurring, buckets, then extra to each debt).
 * - `essentialsTotal`: a smaller paycheck opens Debt Rescue.
 * - `previousAmounts`: `null` when "Same as last time" has nothing to copy.
 * - `isCorrection`: the paycheck is already planned, so it cannot be kept as a draft.
 * - `duplicatePaycheckId`: another paycheck with the same earner and date, or `null`.
 */
export function preparePlan(context, values) {
  const { ledger, isRecurringEnabled } = context;
  const period = getPayPeriod(context, values);
  const savedPaycheck = ledger.planIndex.paychecksById.get(period.paycheckId);

  const newLines = [
    ...listObligationLines(ledger, period),
    ...(isRecurringEnabled ? listRecurringLines(ledger, period) : []),
    ...listExtraLines(ledger),
  ];
  const lines = removeUnneededLines(
    savedPaycheck ? restoreSavedAmounts(ledger, savedPaycheck, period, newLines) : newLines,
  );
  const protectedLines = lines.filter((line) => line.kind === 'protected');

  return {
    ...period,
    lines,
    protectedLines,
    setAsideLines: lines.filter((line) => line.kind === 'setAside'),
    flexibleLines: lines.filter((line) => line.dueMonth === null),
    essentialsTotal: sumBy(protectedLines, 'requiredAmount'),
    previousAmounts: findPreviousAmounts(ledger, { ...period, lines, protectedLines }),
    isCorrection: savedPaycheck?.status === 'planned',
    duplicatePaycheckId: findDuplicatePaycheckId(ledger.planIndex, { ...period, id: period.paycheckId }),
  };
}
