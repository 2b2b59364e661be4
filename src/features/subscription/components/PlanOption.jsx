import { StyleSheet, Text, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import CheckIndicator from '../../../components/form/CheckIndicator';
import Touchable from '../../../components/Touchable';
import { fractionScale, radius, spacing, typography } from '../../../constants/theme';
import { splitDisplayPrice } from '../../../domain/storePrices';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTheme } from '../../../hooks/useTheme';

export const PLAN_OPTION_MIN_HEIGHT = 68;

export default function PlanOption({
  title,
  badge,
  detail,
  displayPrice,
  period,
  isSelected,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { leading, fraction, trailing } = splitDisplayPrice(displayPrice);
  const borderColor = isSelected ? colors.primary : colors.divider;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
      {...touchableProps}
    >
      <CheckIndicator isChecked={isSelected} />
      <View style={[styles.content, !isLargeText && styles.contentRow]}>
        <View style={styles.description}>
          <View style={styles.titleRow}>
            <AppText variant="label">{title}</AppText>
            {badge && <Badge label={badge} />}
          </View>
          <AppText variant="footnote" color="textSecondary">
            {detail}
          </AppText>
        </View>
        <View style={!isLargeText && styles.trailingPrice}>
          <AppText variant="subheading">
            {leading}
            <Text style={styles.fraction}>{fraction}</Text>
            {trailing}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {period}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: PLAN_OPTION_MIN_HEIGHT,
    borderWidth: 2,
    borderRadius: radius.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1, columnGap: spacing.md, rowGap: spacing.xs },
  contentRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  description: { flexShrink: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  trailingPrice: { maxWidth: '50%', alignItems: 'flex-end', gap: spacing.xxs },
  fraction: { fontSize: typography.subheading.fontSize * fractionScale.small },
});
