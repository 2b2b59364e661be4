import { countDaysBetween, countMonthsBetween, getMonth } from '../domain/dates';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
};

// A month this close to the current one needs no year, even across New Year. The distance is in whole months,
// so that all dates of a month have the same format.
const NEARBY_MONTH_COUNT = 3;

const LAST_DAY_OF_MONTH = 31;

const MONTH_STYLES = {
  long: { month: 'long', year: 'numeric' },
  short: { month: 'short', year: 'numeric' },
  name: { month: 'long' },
  shortName: { month: 'short' },
};

/** Puts a no-break space between the day and the month, in either order: "19 janv." or "Jan 19". */
function joinDayToMonth(dateText) {
  return dateText.replace(/\b(\d{1,2}) /, '$1\u00a0').replace(/ (\d{1,2}(,|$))/, '\u00a0$1');
}

function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}

/**
 * Returns the date and time functions of a formatter. Dates are 'YYYY-MM-DD', months 'YYYY-MM' and times
 * 'HH:mm'. They carry no time zone, so they are both parsed and formatted as UTC.
 */
export function createDateFormatter({ locale, hourCycle, today, t }) {
  const formatsByOptions = new Map();
  // French writes "1er mars", which Intl does not.
  const firstDayText = t('forms.format.firstDayOfMonth');

  function formatIsoText(isoText, options) {
    const cacheKey = JSON.stringify(options);
    if (!formatsByOptions.has(cacheKey)) {
      formatsByOptions.set(cacheKey, new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));
    }
    return formatsByOptions.get(cacheKey).format(new Date(isoText));
  }

  /** 'short' is "Jan 19", 'weekday' "Tue, Jan 19", 'long' "Tuesday, January 19". Distant years are named. */
  function formatDate(date, style = 'short') {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    const isNearby = Math.abs(countMonthsBetween(getMonth(today), getMonth(date))) <= NEARBY_MONTH_COUNT;
    const options =
      isCurrentYear || isNearby ? DATE_STYLES[style] : { ...DATE_STYLES[style], year: 'numeric' };
    return joinDayToMonth(formatIsoText(date, options)).replace(/\b1(?=\u00a0)/, firstDayText);
  }

  /** "Today, Jan 19", "Yesterday, Jan 18", "Tomorrow, Jan 20", otherwise "Fri, Jan 29". */
  function formatRelativeDate(date) {
    switch (countDaysBetween(today, date)) {
      case -1:
        return t('forms.format.yesterdayWithDate', { date: formatDate(date) });
      case 0:
        return t('forms.format.todayWithDate', { date: formatDate(date) });
      case 1:
        return t('forms.format.tomorrowWithDate', { date: formatDate(date) });
      default:
        return capitalizeText(formatDate(date, 'weekday'));
    }
  }

  /** "today", "tomorrow", "in 10 days", "yesterday", "3 days ago". */
  function formatRelativeDays(date) {
    const dayCount = countDaysBetween(today, date);
    switch (dayCount) {
      case -1:
        return t('forms.format.yesterday');
      case 0:
        return t('forms.format.today');
      case 1:
        return t('forms.format.tomorrow');
      default:
        return dayCount > 0
          ? t('forms.format.inDays', { count: dayCount })
          : t('forms.format.daysAgo', { count: -dayCount });
    }
  }

  /** 'long' is "March 2029", 'short' "Mar 2029", 'name' "March", 'shortName' "Mar". */
  function formatMonth(month, style = 'long') {
    return formatIsoText(`${month}-01`, MONTH_STYLES[style]);
  }

  /** The 'long' month as a heading, capitalized in every language: "Mars 2029". */
  function formatMonthHeading(month) {
    return capitalizeText(formatMonth(month));
  }

  /** The 'long' date as a heading: "Mardi 19 janvier". */
  function formatDateHeading(date) {
    return capitalizeText(formatDate(date, 'long'));
  }

  /** "6:30 PM" or "18:30". */
  function formatTime(time) {
    const text = formatIsoText(`${today}T${time}:00Z`, { hour: 'numeric', minute: '2-digit', hourCycle });
    // Hermes on Android numbers the hours of 'h23' from 1 to 24.
    return text.replace(/^24/, '00');
  }

  /** 16 is "16th". */
  function formatDueDay(dueDay) {
    return t('forms.format.dueDay', { count: dueDay, ordinal: true });
  }

  /** 16 is "16th of each month", and 31 is "Last day of each month". */
  function formatMonthlyDay(day) {
    if (day === LAST_DAY_OF_MONTH) return t('forms.format.monthlyLastDay');
    return t('forms.fields.dueDayValue', { day: formatDueDay(day) });
  }

  return {
    formatDate,
    formatRelativeDate,
    formatRelativeDays,
    formatMonth,
    formatMonthHeading,
    formatDateHeading,
    formatTime,
    formatDueDay,
    formatMonthlyDay,
  };
}
