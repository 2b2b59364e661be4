import { StyleSheet, View } from 'react-native';

import { radius, size, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { RowDividerContext } from './RowDividerContext';

/**
 * Groups `ListRow`s, at any depth, with inset dividers. For a long list use `ListScreen`.
 * `variant` is 'card', 'dashed' (planned money) or 'plain' (no card; flush with a sheet's or card's content).
 */
export default function RowGroup({ variant = 'card', style, children, ...viewProps }) {
  const { colors, shadows } = useTheme();
  const variantStyles = {
    card: [{ backgroundColor: colors.surface }, shadows.card],
    dashed: [styles.dashed, { borderColor: colors.primaryOutline }],
    plain: styles.plain,
  };

  // Every row draws a top divider and the first is clipped, so rows may be wrapped or conditional.
  return (
    <View style={[styles.group, variantStyles[variant], style]} {...viewProps}>
      <View style={styles.clip}>
        <View style={styles.rows}>
          <RowDividerContext value>{children}</RowDividerContext>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.lg, paddingVertical: spacing.xxs },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
  plain: { marginHorizontal: -spacing.cardPadding },
  // Twice the divider is clipped, because a fractional pixel ratio can round it into view.
  clip: { overflow: 'hidden', marginTop: size.divider },
  rows: { marginTop: -2 * size.divider },
});
