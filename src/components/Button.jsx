import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, size as sizes, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary', hasShadow: true },
  secondary: { background: 'primaryContainer', foreground: 'primaryText' },
  outline: { background: 'surface', foreground: 'primaryText', border: 'primaryOutline' },
  text: { foreground: 'primaryText' },
  destructive: { foreground: 'error' },
  destructiveFilled: { background: 'error', foreground: 'onError' },
  warning: { background: 'surface', foreground: 'warning', border: 'warningOutline' },
  neutral: { background: 'surface', foreground: 'textPrimary' },
  onHero: { background: 'onHero', foreground: 'heroButtonText' },
  textOnHero: { foreground: 'onHero' },
};

const SIZES = {
  regular: { textVariant: 'button', iconSize: sizes.icon },
  small: { textVariant: 'footnoteStrong', iconSize: sizes.iconSmall, hitSlop: spacing.xs },
  pill: { textVariant: 'footnoteStrong', iconSize: sizes.iconSmall, hitSlop: spacing.xxs },
};

function getAppearance(variant, disabled) {
  const appearance = VARIANTS[variant];
  if (!disabled) return appearance;
  return { background: appearance.background && 'disabled', foreground: 'onDisabled' };
}

/**
 * `variant` is a key of `VARIANTS`; a screen has one 'primary' button, and 'destructive' is red text.
 * `size` is 'regular', 'small' (inside a row or banner) or 'pill' (in a header).
 * While `isLoading`, a spinner replaces the label and presses are ignored.
 */
export default function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors, shadows } = useTheme();
  const { background, foreground, border, hasShadow } = getAppearance(variant, disabled);
  const { textVariant, iconSize, hitSlop } = SIZES[size];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={hitSlop}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.textOnly,
        border && { borderWidth: 1, borderColor: colors[border] },
        hasShadow && shadows.primary,
        style,
      ]}
      {...touchableProps}
    >
      <View style={[styles.content, isLoading && styles.transparent]}>
        {icon && <Icon icon={icon} color={foreground} size={iconSize} />}
        <AppText variant={textVariant} color={foreground} align="center" style={styles.label}>
          {label}
        </AppText>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 6 },
  regular: { minHeight: sizes.button, borderRadius: radius.md, paddingVertical: spacing.md },
  small: { minHeight: sizes.buttonSmall, borderRadius: radius.sm },
  pill: { minHeight: sizes.iconButton, borderRadius: radius.full },
  textOnly: { minHeight: sizes.minTouchTarget, paddingHorizontal: spacing.sm, paddingVertical: 6 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  transparent: { opacity: 0 },
  label: { flexShrink: 1 },
});
