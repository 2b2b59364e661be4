import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** The background, safe areas, header and pinned footer of `Screen` and `ListScreen`. */
export default function ScreenFrame({ header, footer, isFooterRaised, onFooterLayout, children }) {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const footerSurfaceStyle = isFooterRaised
    ? { backgroundColor: colors.surface, ...shadows.floating }
    : { backgroundColor: colors.background };

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {header}
      {children}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[footerSurfaceStyle, { paddingBottom: insets.bottom }]}>
            <View onLayout={onFooterLayout} style={styles.footer}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screenHorizontal, paddingVertical: spacing.md },
});
