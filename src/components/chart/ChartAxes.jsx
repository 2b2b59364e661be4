import { G, Line } from 'react-native-svg';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import ChartText from './ChartText';

/** The grid lines and axis labels of a `LineChart`. January is labelled with its year. */
export default function ChartAxes({ layout, amountLabels }) {
  const { colors } = useTheme();
  const { formatMonth } = useFormat();
  const { width, height, monthTicks } = layout;

  return (
    <G>
      {amountLabels.map((amountLabel, index) => {
        const y = height * (1 - index / (amountLabels.length - 1));
        return (
          <G key={y}>
            <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />
            <ChartText x={-spacing.sm} y={y + spacing.xs} textAnchor="end">
              {amountLabel}
            </ChartText>
          </G>
        );
      })}
      {monthTicks.map(({ month, x }) => (
        <G key={month}>
          <Line x1={x} x2={x} y1={height} y2={height + spacing.xs} stroke={colors.chartBaseline} />
          <ChartText x={Math.min(x, width - spacing.sm)} y={height + spacing.xl}>
            {month.endsWith('-01') ? month.slice(0, 4) : formatMonth(month, 'shortName')}
          </ChartText>
        </G>
      ))}
    </G>
  );
}
