import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../hooks/useTheme';

/** Fills its parent with a left-to-right gradient. `colorKeys` are keys of the theme's `colors`. */
export default function GradientFill({ colorKeys, isDiagonal = false }) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={colorKeys.map((colorKey) => colors[colorKey])}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: isDiagonal ? 1 : 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
