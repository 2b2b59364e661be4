import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '../constants/theme';
import { usePreferences } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { ThemeContext } from '../hooks/useTheme';

export default function ThemeProvider({ children }) {
  const { nativeAppearance } = useServices();
  const appearance = usePreferences((state) => state.appearance);
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = colorScheme === 'dark' ? darkTheme : lightTheme;

  // System dialogs, pickers and menus follow the native colour scheme.
  useEffect(() => {
    nativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, nativeAppearance]);

  // The native root view is visible during screen transitions.
  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
