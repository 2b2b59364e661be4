import { StyleSheet, View } from 'react-native';

import { fontScaleLimit, radius, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import Amount from '../amounts/Amount';
import AppText from '../AppText';
import LineSwatch from './LineSwatch';

/** The values of the scrubbed month, in the chart's top corner on `side` ('left' or 'right'). */
export default function ChartTooltip({ reading, side }) {
  const { colors, shadows } = useTheme();
  const { formatMonthHeading } = useFormat();
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.tabBarBorder, [side]: 0 };

  return (
    <View style={[styles.tooltip, surfaceStyle, shadows.floating]}>
      <AppText variant="footnoteStrong" maxFontSizeMultiplier={fontScaleLimit.regular}>
        {formatMonthHeading(reading.month)}
      </AppText>
      {reading.entries.map(({ line, amount }) => (
        <View key={line.key} style={styles.row}>
          <LineSwatch color={line.color} isDashed={line.isDashed} />
          <Amount amount={amount} variant="footnoteStrong" maxFontSizeMultiplier={fontScaleLimit.regular} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: 0,
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.sm,
    pointerEvents: 'none',
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
});
