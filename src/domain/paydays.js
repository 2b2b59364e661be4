// A payday is `{ date, earnerId, expectedAmount }`. Every `paychecks` parameter holds the recorded
// paychecks, without drafts and deleted ones.

import { compareStrings, sumBy } from './arrays';
import { addDays, getMonth } from './dates';
import { getNextPayday, getUnadjustedPayday, listScheduledDates } from './paySchedule';

/** A paycheck stands for its earner's scheduled payday within this many days of it. */
const PAYDAY_TOLERANCE_DAYS = 3;

/** An unrecorded payday is offered for recording for this many days after it. */
const PAYDAY_PROMPT_DAYS = 6;

function createPayday(member, date) {
  return { date, earnerId: member.id, expectedAmount: member.paySchedule.expectedAmount };
}

function listScheduledMembers(members) {
  return members.filter((member) => member.paySchedule);
}

function compareByDate(left, right) {
  return compareStrings(left.date, right.date);
}

function getToleranceRange(date) {
  return { startDate: addDays(date, -PAYDAY_TOLERANCE_DAYS), endDate: addDays(date, PAYDAY_TOLERANCE_DAYS) };
}

/**
 * Returns the month whose pay a paycheck or payday is. That is the month of the scheduled payday that it stands
 * for, even when a weekend or an early or late deposit puts `date` in another.
 */
export function getPayMonth(members, { earnerId, date }) {
  const schedule = members.find((member) => member.id === earnerId)?.paySchedule;
  if (!schedule) return getMonth(date);

  const { startDate, endDate } = getToleranceRange(date);
  const [payday] = listScheduledDates(schedule, startDate, endDate);
  return getMonth(payday ? getUnadjustedPayday(schedule, payday) : date);
}

/** Returns the element of `paychecks` that stands for `payday`, or `undefined`. */
export function findPaycheckForPayday(paychecks, payday) {
  const { startDate, endDate } = getToleranceRange(payday.date);
  return paychecks.find(
    ({ date, earnerId }) => date >= startDate && date <= endDate && earnerId === payday.earnerId,
  );
}

/** Lists the paydays from `startDate` through `endDate` that no paycheck stands for, by date. */
export function listExpectedPaydays(members, paychecks, startDate, endDate) {
  return listScheduledMembers(members)
    .flatMap((member) =>
      listScheduledDates(member.paySchedule, startDate, endDate).map((date) => createPayday(member, date)),
    )
    .filter((payday) => !findPaycheckForPayday(paychecks, payday))
    .sort(compareByDate);
}

/** Sums the expected amounts of the `paydays` on or before `endDate`. */
export function sumExpectedPay(paydays, endDate) {
  const includedPaydays = paydays.filter((payday) => payday.date <= endDate);
  return sumBy(includedPaydays, 'expectedAmount');
}

function findNextExpectedPayday(member, paychecks, afterDate) {
  let payday = createPayday(member, getNextPayday(member.paySchedule, afterDate));
  while (findPaycheckForPayday(paychecks, payday)) {
    payday = createPayday(member, getNextPayday(member.paySchedule, payday.date));
  }
  return payday;
}

/**
 * Returns `{ date, earnerIds, expectedAmount }` for the earliest payday of any member after `afterDate`
 * that no paycheck stands for, or `null` when no member has a pay schedule.
 */
export function getNextHouseholdPayday(members, paychecks, afterDate) {
  const paydays = listScheduledMembers(members)
    .map((member) => findNextExpectedPayday(member, paychecks, afterDate))
    .sort(compareByDate);
  if (paydays.length === 0) return null;

  const { date } = paydays[0];
  const earnerIds = paydays.filter((payday) => payday.date === date).map((payday) => payday.earnerId);
  return { date, earnerIds, expectedAmount: sumExpectedPay(paydays, date) };
}

/** Lists the paydays of the past week, today included, whose earner has recorded no paycheck since. */
export function listDuePaydays(members, paychecks, today) {
  const hasLaterPaycheck = (payday) =>
    paychecks.some(({ date, earnerId }) => date > payday.date && earnerId === payday.earnerId);

  return listExpectedPaydays(members, paychecks, addDays(today, -PAYDAY_PROMPT_DAYS), today).filter(
    (payday) => !hasLaterPaycheck(payday),
  );
}
