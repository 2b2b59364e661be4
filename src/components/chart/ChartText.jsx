import { Text } from 'react-native-svg';

import { fontFamily, typography } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** SVG text whose baseline is at `y`. `color` is a key of the theme's `colors`. */
export default function ChartText({ color = 'textSecondary', ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      fill={colors[color]}
      fontFamily={fontFamily.medium}
      fontSize={typography.tabLabel.fontSize}
      textAnchor="middle"
      {...textProps}
    />
  );
}
