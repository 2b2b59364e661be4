import { getCalendars, getLocales } from 'expo-localization';
import { lruMemoize } from 'reselect';
import { shallow } from 'zustand/vanilla/shallow';

import { createFormatter } from './formatter';

// One entry for the screens and one for text that ignores `areAmountsHidden`, such as an export.
const CACHE_SIZE = 2;

function readDeviceRegion() {
  const [{ languageCode, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  // `null` means unknown, which leaves the hour cycle to the locale.
  if (uses24hourClock === null) return { languageCode, regionCode };
  return { languageCode, regionCode, hourCycle: uses24hourClock ? 'h23' : 'h12' };
}

/**
 * Returns the formatter for `{ currency, language, today, areAmountsHidden }` in the device's region.
 * It is memoized because constructing an Intl format costs about a hundred uses of one.
 */
export const getDeviceFormatter = lruMemoize(
  (options) => createFormatter({ ...options, region: readDeviceRegion() }),
  { equalityCheck: shallow, maxSize: CACHE_SIZE },
);
