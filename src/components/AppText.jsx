import { Text } from 'react-native';

import { typography } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/** `variant` is a key of `typography`; `color` is a key of the theme's `colors`. */
export default function AppText({ variant = 'body', color = 'textPrimary', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text style={[typography[variant], { color: colors[color], textAlign: align }, style]} {...textProps} />
  );
}
