import { createContext, useContext } from 'react';

import { lightTheme } from '../constants/theme';

export const ThemeContext = createContext(lightTheme);

/** Returns `{ isDark, colors, shadows }` for the active appearance. */
export function useTheme() {
  return useContext(ThemeContext);
}
