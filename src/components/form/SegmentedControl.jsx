import { StyleSheet, View } from 'react-native';

import { radius, size, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import Touchable from '../Touchable';

/**
 * A choice among two to four `options`, each `{ value, label, leading? }`, where `leading` is an element.
 * `label` names the group for screen readers. The options stack at large text sizes.
 */
export default function SegmentedControl({ label, options, value, onChange, disabled }) {
  const { colors, shadows, isDark } = useTheme();
  const isRow = !useIsLargeText();
  const selectedStyle = [{ backgroundColor: isDark ? colors.tabBarBorder : colors.surface }, shadows.card];

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isRow && styles.row, { backgroundColor: colors.disabled }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, isRow && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              {option.leading}
              <AppText
                variant="label"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
                maxLineCount={option.leading ? 1 : 2}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  track: { paddingHorizontal: spacing.xs, borderRadius: radius.md },
  touchTarget: { minHeight: size.minTouchTarget, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    padding: spacing.xs,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
