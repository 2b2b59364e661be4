import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fontScaleLimit, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import AppText from '../AppText';
import Button from '../Button';
import Illustration from '../illustrations/Illustration';
import TextSlot from '../TextSlot';

const ILLUSTRATION_HEIGHT = 250;
const COMPACT_ILLUSTRATION_HEIGHT = 132;
// Keeps the action visible without scrolling on a short phone.
const MAX_WINDOW_HEIGHT_RATIO = 0.29;

/**
 * A picture, a sentence and an action, centred in the free space. `illustration` is a `name` of
 * `Illustration`; `action` holds `Button` props; `children` follow it. `isCompact` fits a card or a section.
 */
export default function EmptyState({ illustration, title, message, action, isCompact = false, children }) {
  const { height: windowHeight } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const fullHeight = Math.min(ILLUSTRATION_HEIGHT, windowHeight * MAX_WINDOW_HEIGHT_RATIO);

  return (
    <View style={[styles.container, isCompact ? styles.compact : styles.full]}>
      <Illustration
        name={illustration}
        height={isCompact || isLargeText ? COMPACT_ILLUSTRATION_HEIGHT : fullHeight}
      />
      <View style={[styles.text, !isLargeText && styles.narrowText]}>
        <AppText
          role="heading"
          variant={isCompact ? 'subheading' : 'heading'}
          align="center"
          maxFontSizeMultiplier={isCompact ? fontScaleLimit.max : fontScaleLimit.title}
        >
          {title}
        </AppText>
        <TextSlot variant={isCompact ? 'bodySmall' : 'body'} color="textSecondary" align="center">
          {message}
        </TextSlot>
      </View>
      {(action || children) && (
        <View style={styles.actions}>
          {action && <Button {...action} style={styles.mainAction} />}
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm },
  full: { flexGrow: 1, gap: spacing.xxl, paddingBottom: spacing.xxxl },
  compact: { gap: spacing.lg },
  text: { gap: spacing.sm, maxWidth: '100%' },
  narrowText: { maxWidth: 300 },
  actions: { gap: spacing.sm, minWidth: 220, maxWidth: '100%' },
  mainAction: { paddingHorizontal: spacing.xl },
});
