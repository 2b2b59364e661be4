import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

/** The legend mark of a `LineChart` series. `color` is a key of the theme's `colors`. */
export default function LineSwatch({ color, isDashed = false }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={14} height={4}>
      <Path
        d={isDashed ? 'M1 2h1.5M6.25 2h1.5M11.5 2H13' : 'M2 2h10'}
        stroke={colors[color]}
        strokeWidth={isDashed ? 2 : 4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
