import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../constants/theme';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSheetMotion } from '../../hooks/useSheetMotion';
import { useTheme } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import SheetHeader from './SheetHeader';

/**
 * The scrim and panel of `Sheet` and `SheetScreen`. `children` are spaced 16 points apart and scroll when
 * tall. `footer` stays visible below them, except at large text sizes, where it would leave them no room.
 */
export default function SheetPanel({ isOpen, onClose, title, subtitle, leading, footer, children }) {
  const { colors } = useTheme();
  const { dismissToast } = useToast();
  const insets = useSafeAreaInsets();
  const { dragGesture, panelStyle, scrimStyle } = useSheetMotion(isOpen, onClose);
  const scrollViewProps = useFocusedInputScroll();
  const isFooterPinned = !useIsLargeText();
  const footerElement = footer && <View style={styles.footer}>{footer}</View>;
  const surfaceStyle = {
    backgroundColor: colors.surface,
    marginTop: insets.top + spacing.md,
    paddingBottom: insets.bottom,
  };

  // An earlier toast would cover the sheet's main button, where a tap could hit its Undo.
  useEffect(() => {
    if (isOpen) dismissToast();
  }, [isOpen, dismissToast]);

  // A flattened View would not receive VoiceOver's escape gesture.
  return (
    <View collapsable={false} onAccessibilityEscape={() => onClose()} style={styles.overlay}>
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      />
      {/* The panel stays mounted during its exit, when a second tap must not repeat an action. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents={isOpen ? 'box-none' : 'none'}
        style={styles.container}
      >
        <Animated.View style={[styles.panel, surfaceStyle, panelStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <SheetHeader title={title} subtitle={subtitle} leading={leading} onClose={onClose} />
            </View>
          </GestureDetector>
          <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" {...scrollViewProps}>
            <View style={styles.content}>{children}</View>
            {!isFooterPinned && footerElement}
          </ScrollView>
          {isFooterPinned && footerElement}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screenHorizontal,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screenHorizontal,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
