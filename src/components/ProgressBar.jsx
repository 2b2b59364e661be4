import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion, radius, size } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import GradientFill from './GradientFill';

const VARIANTS = {
  success: { track: 'progressTrack', fill: ['progressStart', 'progressEnd'] },
  primary: { track: 'progressTrack', fill: ['primary', 'primaryOutline'] },
  onHero: { track: 'heroTrack', fill: ['heroProgressStart', 'heroProgressEnd'] },
};
const TIMING = { duration: motion.durationMs.progress };

/**
 * `progress` is a fraction from 0 to 1; `label` is the accessible name.
 * `variant` is 'success' (confirmed money), 'primary' (planned money, steps) or 'onHero'.
 */
export default function ProgressBar({ progress, label, variant = 'success', height = size.progressBar }) {
  const { colors } = useTheme();
  const { track, fill } = VARIANTS[variant];
  // The comparison also maps NaN, from a total of zero, to 0.
  const percent = progress > 0 ? Math.min(progress, 1) * 100 : 0;
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, TIMING) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.pill, { backgroundColor: colors[track] }]}
    >
      <Animated.View style={[styles.pill, { height, minWidth: percent > 0 ? height : 0 }, widthStyle]}>
        <GradientFill colorKeys={fill} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.full, overflow: 'hidden' },
});
