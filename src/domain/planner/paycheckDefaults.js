import { findPaycheckForPayday, listDuePaydays } from '../paydays';

function pickPlannerValues({ id, earnerId, date, amount, nextPaydayOverride }) {
  return { paycheckId: id, earnerId, date, amount, nextPaydayOverride };
}

function findDuePayday({ ledger, members, userId }, earnerId) {
  const duePaydays = listDuePaydays(members, ledger.planIndex.plannedPaychecks, ledger.today);
  if (earnerId) return duePaydays.find((payday) => payday.earnerId === earnerId);
  return duePaydays.find((payday) => payday.earnerId === userId) ?? duePaydays[0];
}

/** Returns the user's latest draft, or `undefined`. A draft from before a payday that is due is ignored. */
export function findOwnDraft(context) {
  const duePayday = findDuePayday(context);
  const isCurrent = (draft) => !duePayday || draft.date >= duePayday.date;
  return context.ledger.planIndex.drafts.findLast(
    (draft) => draft.updatedBy === context.userId && isCurrent(draft),
  );
}

/** Returns the earner's payday that is due, else today. */
export function getDefaultPaycheckDate(context, earnerId) {
  return findDuePayday(context, earnerId)?.date ?? context.ledger.today;
}

/** Returns the expected amount of the earner's schedule, else their latest paycheck's amount, else `null`. */
export function getDefaultPaycheckAmount({ ledger, members }, earnerId) {
  const earner = members.find((member) => member.id === earnerId);
  const latestPaycheck = ledger.planIndex.plannedPaychecks.findLast(
    (paycheck) => paycheck.earnerId === earnerId,
  );
  return earner?.paySchedule?.expectedAmount ?? latestPaycheck?.amount ?? null;
}

/**
 * Returns `{ paycheckId, earnerId, date, amount, nextPaydayOverride }` with which the planner opens, given
 * any of `paycheckId`, `earnerId` and `date`. A new paycheck defaults to a payday that is due, else to the
 * user and today. A draft for that payday is resumed; otherwise `paycheckId` is `null`.
 */
export function getPaycheckDefaults(context, { paycheckId, earnerId, date } = {}) {
  const { planIndex } = context.ledger;
  const savedPaycheck = planIndex.paychecksById.get(paycheckId);
  if (savedPaycheck) return pickPlannerValues(savedPaycheck);

  const paydayEarnerId = earnerId ?? findDuePayday(context)?.earnerId ?? context.userId;
  const payday = { earnerId: paydayEarnerId, date: date ?? getDefaultPaycheckDate(context, paydayEarnerId) };
  const draft = findPaycheckForPayday(planIndex.drafts, payday);
  if (draft) return pickPlannerValues(draft);

  const amount = getDefaultPaycheckAmount(context, payday.earnerId);
  return { paycheckId: null, ...payday, amount, nextPaydayOverride: null };
}
