import { StyleSheet } from 'react-native';

import { radius, size, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import TextSlot from './TextSlot';
import Touchable from './Touchable';

/**
 * A tappable pill. Before `label` go an `icon`, a `leading` element such as an `Avatar`, or a grey `caption`
 * ("Date"). With `isSelected` set, true or false, the chip is a radio button.
 */
export default function Chip({ label, caption, icon, leading, isSelected, style, ...touchableProps }) {
  const { colors } = useTheme();
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hitSlop={spacing.xs}
      style={[styles.chip, surfaceStyle, style]}
      {...touchableProps}
    >
      {leading}
      {icon && <Icon icon={icon} color="primaryText" size={size.iconSmall} />}
      <TextSlot variant="footnote" color="textSecondary">
        {caption}
      </TextSlot>
      <AppText
        variant="footnoteStrong"
        color={isSelected ? 'primaryText' : 'textPrimary'}
        maxLineCount={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: size.buttonSmall,
    borderWidth: 1,
    borderRadius: radius.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  label: { flexShrink: 1 },
});
