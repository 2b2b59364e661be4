import { createContext, useContext } from 'react';

export const FormatContext = createContext(null);

/**
 * Returns the formatter for the plan's currency, the app's language and the device's region. Its functions
 * are documented in i18n/numberFormatter.js and i18n/dateFormatter.js.
 */
export function useFormat() {
  return useContext(FormatContext);
}
