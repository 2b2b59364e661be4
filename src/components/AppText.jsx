import { PixelRatio, Text } from 'react-native';

import { fontScaleLimit, typography } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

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
  ...textProps
}) {
  const { colors } = useTheme();
  // `useIsLargeText` would add a window subscription to every text on the screen.
  const isLargeText = PixelRatio.getFontScale() > fontScaleLimit.regular;

  return (
    <Text
      numberOfLines={isLargeText ? undefined : maxLineCount}
      maxFontSizeMultiplier={fontScaleLimit.max}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
