import { StyleSheet } from 'react-native';

import Icon from '../../../components/Icon';
import TextSlot from '../../../components/TextSlot';
import Touchable from '../../../components/Touchable';
import { radius, size, spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

/** A radio button that shows `icon`. `label` is its accessible name, shown too unless `isIconOnly`. */
export default function ChoiceTile({
  icon,
  label,
  isIconOnly = false,
  isSelected,
  disabled,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const color = isSelected ? 'primaryText' : 'textSecondary';
  const surfaceStyle = {
    backgroundColor: isSelected ? colors.primaryContainer : colors.surface,
    borderColor: isSelected ? colors.primary : colors.divider,
  };

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      style={[styles.tile, surfaceStyle, disabled && !isSelected && styles.unavailable, style]}
      {...touchableProps}
    >
      <Icon icon={icon} color={color} size={24} />
      <TextSlot variant="caption" color={color} align="center">
        {!isIconOnly && label}
      </TextSlot>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: size.input,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
  unavailable: { opacity: 0.4 },
});
