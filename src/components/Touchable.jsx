import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '../constants/theme';

/** A `Pressable` with press feedback: it dims and, unless motion is reduced, shrinks slightly. */
export default function Touchable({ role = 'button', style, ...pressableProps }) {
  const isMotionReduced = useReducedMotion();
  const pressedStyle = [styles.dimmed, !isMotionReduced && styles.scaled];

  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && pressedStyle]} {...pressableProps} />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.72 },
  scaled: { transform: [{ scale: motion.pressScale }] },
});
