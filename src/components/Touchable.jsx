import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '../constants/theme';
import { getSpokenText } from '../i18n/amountMask';
import { playSelectionHaptic } from '../services/haptics';

const CHOICE_ROLES = ['checkbox', 'radio', 'switch'];

/**
 * A `Pressable` with press feedback: it dims and, unless motion is reduced, shrinks slightly. A checkbox, radio
 * button or switch also plays the selection haptic.
 */
export default function Touchable({
  role = 'button',
  'aria-label': label,
  accessibilityHint,
  onPress,
  style,
  ...pressableProps
}) {
  const isMotionReduced = useReducedMotion();
  const pressedStyle = [styles.dimmed, !isMotionReduced && styles.scaled];

  function handlePress(event) {
    if (CHOICE_ROLES.includes(role)) playSelectionHaptic();
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={getSpokenText(label)}
      accessibilityHint={getSpokenText(accessibilityHint)}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.72 },
  scaled: { transform: [{ scale: motion.pressScale }] },
});
