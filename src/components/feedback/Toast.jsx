import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, radius, size, spacing } from '../../constants/theme';
import { TONE_ICONS } from '../../constants/tones';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

// Clears the tab bar or a footer button.
const BOTTOM_OFFSET = 92;

/** The view of `ToastProvider`. Only its action takes touches, so it never blocks the screen below. */
export default function Toast({ message, tone, action, onDismiss }) {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  useAnnouncement(message);

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(motion.durationMs.fade)}
      pointerEvents="box-none"
      style={[styles.toast, shadows.floating, { bottom, backgroundColor: colors.toast }]}
    >
      <View role="status" style={styles.content}>
        <Icon icon={TONE_ICONS[tone]} color={tone === 'error' ? 'toastError' : 'toastAccent'} />
        <AppText variant="label" color="onToast" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="label" color="toastAccent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.screenHorizontal,
    right: spacing.screenHorizontal,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: radius.md,
  },
  // The action wraps below the message when less than `flexBasis` would remain beside it.
  content: {
    flexGrow: 1,
    flexBasis: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: { minHeight: size.minTouchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
