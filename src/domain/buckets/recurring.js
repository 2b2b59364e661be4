import { addDays, getDayOfMonth } from '../dates';
import { listScheduledDates } from '../paySchedule';

export const RECURRING_INTERVALS = ['monthly', 'biweekly'];

const LONGEST_INTERVAL_DAYS = 31;

function listOccurrences({ interval, startDate }, firstDate, lastDate) {
  const schedule = { frequency: interval, anchorDate: startDate, daysOfMonth: [getDayOfMonth(startDate)] };
  return listScheduledDates(schedule, firstDate, lastDate).filter((date) => date >= startDate);
}

/**
 * Lists the occurrence dates of `recurring` that a paycheck on `date` can prefill: the latest one before
 * `date`, then each one before `nextPayday`. When `nextPayday` is `null`, the first one within a month of
 * `date` takes the place of the latter.
 */
export function listOccurrencesToPlan(recurring, date, nextPayday) {
  const pastDates = listOccurrences(recurring, addDays(date, -LONGEST_INTERVAL_DAYS), addDays(date, -1));
  const upcomingDates = nextPayday
    ? listOccurrences(recurring, date, addDays(nextPayday, -1))
    : listOccurrences(recurring, date, addDays(date, LONGEST_INTERVAL_DAYS)).slice(0, 1);
  return [...pastDates.slice(-1), ...upcomingDates];
}
