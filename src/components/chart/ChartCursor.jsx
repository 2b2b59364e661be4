import { Circle, G, Line } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

/** Marks the scrubbed month on each line. `reading` is the result of `readChartMonth`. */
export default function ChartCursor({ reading, plotHeight }) {
  const { colors } = useTheme();
  const { x, entries } = reading;

  return (
    <G>
      <Line x1={x} x2={x} y1={0} y2={plotHeight} stroke={colors.chartBaseline} />
      {entries.map(({ line, y }) => (
        <Circle
          key={line.key}
          cx={x}
          cy={y}
          r={5}
          fill={colors[line.color]}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
    </G>
  );
}
