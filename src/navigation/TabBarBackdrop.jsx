import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/** Fades a tab's content out behind the floating tab bar, so that no text shows below the bar. */
export default function TabBarBackdrop() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const transparentBackground = `${colors.background}00`;

  return (
    <LinearGradient
      colors={[transparentBackground, colors.background]}
      locations={[0, 0.6]}
      style={[styles.backdrop, { height: insets.bottom + size.tabBarHeight }]}
    />
  );
}

const styles = StyleSheet.create({
  // The overhang covers the last pixel row, which a fractional pixel ratio would leave partly transparent.
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: -1, pointerEvents: 'none' },
});
