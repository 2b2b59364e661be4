import { StyleSheet } from 'react-native';

import { typography } from '../../constants/theme';

/** Returns the TextInput props that follow `theme`. */
export function getInputThemeProps({ colors, isDark }) {
  return {
    placeholderTextColor: colors.textSecondary,
    selectionColor: colors.primaryOutline,
    cursorColor: colors.primary,
    keyboardAppearance: isDark ? 'dark' : 'light',
  };
}

/** Returns the TextInput style for a typography `variant`. It omits `lineHeight`, which shifts text on iOS. */
export function getInputTextStyle({ colors }, variant) {
  const { fontFamily, fontSize, letterSpacing } = typography[variant];
  return [inputStyles.reset, { fontFamily, fontSize, letterSpacing, color: colors.textPrimary }];
}

export const inputStyles = StyleSheet.create({
  // The container draws the padding and the focus ring.
  reset: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
  // iOS excludes a view with an opacity of 0.01 or less from touches and from VoiceOver.
  invisible: { opacity: 0.02, color: 'transparent' },
});
