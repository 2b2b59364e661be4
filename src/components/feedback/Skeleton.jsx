import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const PULSE_DURATION_MS = 900;
const PULSE_OPACITY = 0.5;
const INFINITE_REPEAT_COUNT = -1;

/** A pulsing block in the shape of content that is loading. */
export default function Skeleton({ width = '100%', height = 14, borderRadius = radius.sm, style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), INFINITE_REPEAT_COUNT, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.progressTrack }, pulseStyle, style]}
    />
  );
}
