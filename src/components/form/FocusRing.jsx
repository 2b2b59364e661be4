import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** The outline of a focused or invalid input. It overlays its parent, so showing it shifts no content. */
export default function FocusRing({ isFocused, hasError, style }) {
  const { colors } = useTheme();
  if (!isFocused && !hasError) {
    return null;
  }
  return <View style={[styles.ring, { borderColor: hasError ? colors.error : colors.primary }, style]} />;
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', inset: 0, borderWidth: 2, pointerEvents: 'none' },
});
