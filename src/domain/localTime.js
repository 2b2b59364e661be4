// Converts a `timestamp` (ms) to the calendar date and clock time of the device's time zone.

import { lightFormat } from 'date-fns/lightFormat';

/** Returns 'YYYY-MM-DD'. */
export function getLocalDate(timestamp) {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

/** Returns 'HH:mm'. */
export function getLocalTime(timestamp) {
  return lightFormat(timestamp, 'HH:mm');
}
