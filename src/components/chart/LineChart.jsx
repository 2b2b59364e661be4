import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { playSelectionHaptic } from '../../services/haptics';
import { getAdjustableProps } from '../adjustableProps';
import ChartAxes from './ChartAxes';
import ChartCursor from './ChartCursor';
import { buildChartLayout, listAmountTicks, readChartMonth } from './chartLayout';
import ChartLine from './ChartLine';
import ChartText from './ChartText';
import ChartTooltip from './ChartTooltip';
import { positionLineLabels } from './lineLabels';

// In points.
const PLOT_INSETS = { top: 8, right: 6, bottom: 24 };
const AXIS_CHARACTER_WIDTH = 7;
const CARD_INSET = 2 * (spacing.screenHorizontal + spacing.cardPadding);

/**
 * Monthly amounts as lines with axes, for a `Card`. A drag or tap shows one month's values, and a screen
 * reader steps through them. `label` is the text alternative: say what the lines show.
 *
 * `series` is `[{ key, label, color, startMonth, amounts, isDashed?, isEmphasized? }]`, drawn in order.
 * `amounts` holds at least one value, one per month from `startMonth`. `color` is a key of the theme's
 * `colors`. `hasLineLabels` writes each series' label beside its line where it fits; give a legend with
 * `chart/LineSwatch` too.
 */
export default function LineChart({ label, series, height = 184, hasLineLabels = false }) {
  const { t } = useTranslation();
  const { formatAmount, formatCompactAmount, formatMonth } = useFormat();
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const [scrubbedIndex, setScrubbedIndex] = useState(null);

  const width = measuredWidth || windowWidth - CARD_INSET;
  const amountTicks = listAmountTicks(series);
  const topAmount = amountTicks.at(-1);
  const amountLabels = amountTicks.map(formatCompactAmount);
  const plotLeft = Math.max(...amountLabels.map(({ length }) => length)) * AXIS_CHARACTER_WIDTH + spacing.sm;
  const layout = buildChartLayout(series, {
    width: width - plotLeft - PLOT_INSETS.right,
    height: height - PLOT_INSETS.top - PLOT_INSETS.bottom,
    topAmount,
  });

  const isScrubbed = scrubbedIndex !== null;
  const lineLabels = hasLineLabels && !isScrubbed ? positionLineLabels(layout) : [];
  const clampIndex = (index) => Math.min(Math.max(index, 0), layout.lastIndex);
  const monthIndex = clampIndex(scrubbedIndex ?? 0);
  const reading = readChartMonth(layout, monthIndex);
  const entryTexts = reading.entries.map(({ line, amount }) =>
    t('forms.fields.labelWithValue', { label: line.label, value: formatAmount(amount) }),
  );

  function scrubToPosition({ x }) {
    const index = clampIndex(Math.round((x - plotLeft) / layout.monthWidth));
    if (index === scrubbedIndex) return;
    playSelectionHaptic();
    setScrubbedIndex(index);
  }

  const scrubGesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(scrubToPosition),
    Gesture.Tap()
      .runOnJS(true)
      .onStart((event) => (isScrubbed ? setScrubbedIndex(null) : scrubToPosition(event))),
  );
  const adjustableProps = getAdjustableProps({
    label,
    value: monthIndex,
    max: layout.lastIndex,
    valueText: [formatMonth(reading.month), ...entryTexts].join('. '),
    onAdjust: (direction) => setScrubbedIndex(monthIndex + direction),
  });

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)} {...adjustableProps}>
        <Svg aria-hidden width="100%" height={height}>
          <G transform={`translate(${plotLeft} ${PLOT_INSETS.top})`}>
            <ChartAxes
              width={layout.width}
              height={layout.height}
              firstMonth={layout.firstMonth}
              lastIndex={layout.lastIndex}
              monthWidth={layout.monthWidth}
              topAmount={topAmount}
              intervalCount={amountTicks.length - 1}
            />
            {layout.lines.map((line) => (
              <ChartLine key={line.key} line={line} plotHeight={layout.height} />
            ))}
            {lineLabels.map(({ line, box }) => (
              <ChartText
                key={line.key}
                x={(box.left + box.right) / 2}
                y={box.bottom - spacing.xxs}
                color={line.isDashed ? 'textSecondary' : line.color}
              >
                {line.label}
              </ChartText>
            ))}
            {isScrubbed && <ChartCursor reading={reading} plotHeight={layout.height} />}
          </G>
        </Svg>
        {isScrubbed && (
          <ChartTooltip reading={reading} side={plotLeft + reading.x > width / 2 ? 'left' : 'right'} />
        )}
      </View>
    </GestureDetector>
  );
}
