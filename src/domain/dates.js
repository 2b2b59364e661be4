// Calendar arithmetic on 'YYYY-MM-DD' dates and 'YYYY-MM' months. Both formats sort chronologically as
// strings, so compare them with `<` and `===`. Date-only ISO strings parse as UTC, which keeps every
// result independent of the device's time zone and of daylight saving time.

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
const MONTHS_PER_YEAR = 12;

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getDayOfWeek(date) {
  return new Date(date).getUTCDay();
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

/** Returns the 'YYYY-MM' month that contains `date`. */
export function getMonth(date) {
  return date.slice(0, 7);
}

function getMonthIndex(month) {
  return Number(month.slice(0, 4)) * MONTHS_PER_YEAR + Number(month.slice(5, 7)) - 1;
}

export function addMonths(month, monthCount) {
  const monthIndex = getMonthIndex(month) + monthCount;
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  const monthNumber = (monthIndex % MONTHS_PER_YEAR) + 1;
  return `${year}-${String(monthNumber).padStart(2, '0')}`;
}

/** Negative when `endMonth` is before `startMonth`. */
export function countMonthsBetween(startMonth, endMonth) {
  return getMonthIndex(endMonth) - getMonthIndex(startMonth);
}

export function countDaysInMonth(month) {
  return countDaysBetween(`${month}-01`, `${addMonths(month, 1)}-01`);
}

/** Lists the months from `startMonth` through `endMonth`, or none when `endMonth` is earlier. */
export function listMonths(startMonth, endMonth) {
  const months = [];
  for (let month = startMonth; month <= endMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}
