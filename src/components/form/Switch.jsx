import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion, radius, size, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Touchable from '../Touchable';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 24;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * spacing.xxs;
const TIMING = { duration: motion.durationMs.fade };

/** An on/off switch. `label` is for screen readers; `onChange` receives the new boolean `value`. */
export default function Switch({ label, value, onChange, disabled }) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, TIMING) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.primary : colors.inputBorder },
          disabled && styles.disabled,
        ]}
      >
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: size.minTouchTarget, justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: spacing.xxs, borderRadius: radius.full },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.full },
  disabled: { opacity: 0.4 },
});
