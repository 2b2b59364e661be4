import { PixelRatio, StyleSheet, Text } from 'react-native';

import { fontScaleLimit, typography } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { getSpokenText, hasMaskedAmount } from '../i18n/amountMask';

/**
 * `variant` is a key of `typography`; `color` is a key of the theme's `colors`. `maxLineCount` truncates like
 * `numberOfLines`, except at large text sizes, where the same lines would hold only a few words.
 */
export default function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  maxLineCount,
  style,
  children,
  ...textProps
}) {
  const { colors } = useTheme();
  // `useIsLargeText` would add a window subscription to every text on the screen.
  const isLargeText = PixelRatio.getFontScale() > fontScaleLimit.regular;
  const isMasked = hasMaskedAmount(children);

  return (
    <Text
      // Android keeps a view's label after the prop is removed, so showing amounts must replace the view.
      key={isMasked ? 'masked' : 'plain'}
      aria-label={isMasked ? getSpokenText(children) : undefined}
      numberOfLines={isLargeText ? undefined : maxLineCount}
      maxFontSizeMultiplier={fontScaleLimit.max}
      style={[variantStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}

const variantStyles = StyleSheet.create(typography);
