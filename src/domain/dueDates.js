import { countDaysInMonth } from './dates';

const SHORTEST_MONTH_DAY_COUNT = 28;

/** Returns the date of `dueDay` in `month`. A `dueDay` beyond the month's end falls on its last day. */
export function getDueDate(month, dueDay) {
  const day = dueDay <= SHORTEST_MONTH_DAY_COUNT ? dueDay : Math.min(dueDay, countDaysInMonth(month));
  return `${month}-${String(day).padStart(2, '0')}`;
}
