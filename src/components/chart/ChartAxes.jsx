import { memo } from 'react';
import { G, Line } from 'react-native-svg';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { listMonthTicks } from './chartLayout';
import ChartText from './ChartText';

/**
 * The grid lines and axis labels of a `LineChart`. January is labelled with its year. The props are
 * primitives, so that a change of the lines alone does not render the axes.
 */
export default memo(function ChartAxes({
  width,
  height,
  firstMonth,
  lastIndex,
  monthWidth,
  topAmount,
  intervalCount,
}) {
  const { colors } = useTheme();
  const { formatCompactAmount, formatMonth } = useFormat();

  return (
    <G>
      {Array.from({ length: intervalCount + 1 }, (_, index) => {
        const y = height * (1 - index / intervalCount);
        return (
          <G key={y}>
            <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />
            <ChartText x={-spacing.sm} y={y + spacing.xs} textAnchor="end">
              {formatCompactAmount((topAmount * index) / intervalCount)}
            </ChartText>
          </G>
        );
      })}
      {listMonthTicks({ firstMonth, lastIndex, monthWidth }).map(({ month, x }) => (
        <G key={month}>
          <Line x1={x} x2={x} y1={height} y2={height + spacing.xs} stroke={colors.chartBaseline} />
          <ChartText x={Math.min(x, width - spacing.sm)} y={height + spacing.xl}>
            {month.endsWith('-01') ? month.slice(0, 4) : formatMonth(month, 'shortName')}
          </ChartText>
        </G>
      ))}
    </G>
  );
});
