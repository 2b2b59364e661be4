import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import Icon from '../../../components/Icon';
import Logo from '../../../components/Logo';
import { motion, radius, spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

const PIECE_COUNT = 44;
const PIECE_COLOR_KEYS = ['partnerA', 'partnerB', 'heroProgressStart', 'illustrationAccent', 'onHero'];
const PIECE_SHAPES = [
  { width: 6, height: 16 },
  { width: 7, height: 7 },
  { width: 5, height: 11 },
];
// Successive multiples of the golden angle spread points evenly with no visible pattern.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const MIN_DISTANCE_RATIO = 0.58;
// In points. `RESERVED_HEIGHT` is for the headline, facts and buttons below the confetti.
const MIN_HEIGHT = 150;
const MAX_HEIGHT = 290;
const RESERVED_HEIGHT = 560;
const BURST_TIMING = { duration: 1600, easing: Easing.out(Easing.exp) };

function ConfettiPiece({ index, progress, radiusX, radiusY }) {
  const { colors } = useTheme();
  const angle = index * GOLDEN_ANGLE;
  const distanceRatio = MIN_DISTANCE_RATIO + (1 - MIN_DISTANCE_RATIO) * (index / PIECE_COUNT);
  const offsetX = Math.cos(angle) * distanceRatio * radiusX;
  const offsetY = Math.sin(angle) * distanceRatio * radiusY;
  const rotationDegrees = 360 + index * 23;
  const backgroundColor = colors[PIECE_COLOR_KEYS[index % PIECE_COLOR_KEYS.length]];

  const motionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: offsetX * progress.get() },
      { translateY: offsetY * progress.get() },
      { rotate: `${rotationDegrees * progress.get()}deg` },
    ],
  }));

  return (
    <Animated.View
      style={[styles.piece, PIECE_SHAPES[index % PIECE_SHAPES.length], { backgroundColor }, motionStyle]}
    />
  );
}

/** Zeroward's zero in a burst of confetti. With reduced motion it shows the last frame from the start. */
export default function PayoffBurst() {
  const { colors } = useTheme();
  const { width, height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 1 : 0);
  const height = clamp(windowHeight - RESERVED_HEIGHT, MIN_HEIGHT, MAX_HEIGHT);

  useEffect(() => {
    progress.set(withDelay(motion.durationMs.transition, withTiming(1, BURST_TIMING)));
  }, [progress]);

  const markStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.8, 1], [0.6, 1.12, 1]) }],
  }));

  return (
    <View aria-hidden style={[styles.burst, { height }]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece
          key={index}
          index={index}
          progress={progress}
          radiusX={width * 0.46}
          radiusY={height / 2}
        />
      ))}
      <Animated.View style={markStyle}>
        <Logo size={height * 0.46} />
        <View style={[styles.check, { backgroundColor: colors.heroProgressStart }]}>
          <Icon icon={Check} color="onPartner" size={height / 12} strokeWidth={3} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center' },
  piece: { position: 'absolute', borderRadius: radius.full },
  check: {
    position: 'absolute',
    right: -spacing.md,
    bottom: -spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.full,
  },
});
