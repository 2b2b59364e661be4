import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

/** One line of a `LineChart` with its end marker. An emphasized line is thicker and shaded below. */
export default function ChartLine({ line, plotHeight }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const { path, points, isDashed, isEmphasized } = line;
  const color = colors[line.color];
  const lastPoint = points.at(-1);
  const strokeProps = { fill: 'none', stroke: color, strokeLinecap: 'round', strokeLinejoin: 'round' };

  if (!isEmphasized) {
    return (
      <G>
        <Path d={path} strokeWidth={2} strokeDasharray={isDashed ? [3, 5] : undefined} {...strokeProps} />
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={3.5} fill={color} />
      </G>
    );
  }

  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.28} />
          <Stop offset="1" stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={`${path}V${plotHeight}H${points[0].x}Z`} fill={`url(#${gradientId})`} />
      <Path d={path} strokeWidth={3} {...strokeProps} />
      <Circle
        cx={lastPoint.x}
        cy={lastPoint.y}
        r={4}
        fill={colors.surface}
        stroke={color}
        strokeWidth={2.5}
      />
    </G>
  );
}
