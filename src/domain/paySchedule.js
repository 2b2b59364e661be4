import { addDays, addMonths, countDaysBetween, getDayOfWeek, getMonth } from './dates';
import { getDueDate } from './dueDates';
import { buildFieldChanges, pickChangedFields } from './recordChanges';

export const PAY_FREQUENCIES = ['weekly', 'biweekly', 'semimonthly', 'monthly'];

const INTERVAL_DAYS_BY_FREQUENCY = { weekly: 7, biweekly: 14 };
const SUNDAY = 0;
const SATURDAY = 6;

function getNextUnadjustedPayday({ frequency, anchorDate, daysOfMonth }, afterDate) {
  const intervalDays = INTERVAL_DAYS_BY_FREQUENCY[frequency];
  if (intervalDays) {
    const elapsedIntervalCount = Math.floor(countDaysBetween(anchorDate, afterDate) / intervalDays);
    return addDays(anchorDate, (elapsedIntervalCount + 1) * intervalDays);
  }

  const currentMonth = getMonth(afterDate);
  return [currentMonth, addMonths(currentMonth, 1)]
    .flatMap((month) => daysOfMonth.map((day) => getDueDate(month, day)))
    .sort()
    .find((date) => date > afterDate);
}

function adjustForWeekend(date, weekendAdjustment) {
  if (weekendAdjustment !== 'previousFriday') return date;

  const dayOfWeek = getDayOfWeek(date);
  if (dayOfWeek === SATURDAY) return addDays(date, -1);
  if (dayOfWeek === SUNDAY) return addDays(date, -2);
  return date;
}

/**
 * Returns the first payday of `schedule` after `afterDate`. 'weekly' and 'biweekly' repeat in both
 * directions from `anchorDate`. 'semimonthly' and 'monthly' use `daysOfMonth`, where 31 is the last day.
 */
export function getNextPayday(schedule, afterDate) {
  let unadjustedPayday = getNextUnadjustedPayday(schedule, afterDate);
  while (adjustForWeekend(unadjustedPayday, schedule.weekendAdjustment) <= afterDate) {
    unadjustedPayday = getNextUnadjustedPayday(schedule, unadjustedPayday);
  }
  return adjustForWeekend(unadjustedPayday, schedule.weekendAdjustment);
}

/** Lists the dates of `schedule` from `startDate` through `endDate`. */
export function listScheduledDates(schedule, startDate, endDate) {
  const dates = [];
  let date = getNextPayday(schedule, addDays(startDate, -1));
  while (date <= endDate) {
    dates.push(date);
    date = getNextPayday(schedule, date);
  }
  return dates;
}

/** Returns the date on which the weekend-adjusted `payday` of `schedule` would otherwise fall. */
export function getUnadjustedPayday(schedule, payday) {
  return getNextUnadjustedPayday(schedule, addDays(payday, -1));
}

function normalizeSchedule({ frequency, anchorDate, daysOfMonth, weekendAdjustment = null, expectedAmount }) {
  const hasInterval = frequency in INTERVAL_DAYS_BY_FREQUENCY;
  return {
    frequency,
    anchorDate: hasInterval ? anchorDate : null,
    daysOfMonth: hasInterval ? null : daysOfMonth,
    weekendAdjustment,
    expectedAmount,
  };
}

/**
 * `schedule` is `{ frequency, anchorDate, daysOfMonth, weekendAdjustment, expectedAmount }`, or `null` for
 * irregular pay.
 */
export function buildPayScheduleChanges(member, schedule) {
  const paySchedule = schedule && normalizeSchedule(schedule);
  return buildFieldChanges('profiles', member.id, pickChangedFields(member, { paySchedule }));
}
