import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import LineSwatch from '../../../components/chart/LineSwatch';
import { spacing } from '../../../constants/theme';
import { STRATEGY_COLORS } from '../chartSeries';
import { useForecastText } from '../hooks/useForecastText';

/** A strategy's name after the mark of its line in the chart. */
export default memo(function StrategyLabel({ strategy }) {
  const { getStrategyName } = useForecastText();
  return (
    <View style={styles.label}>
      <LineSwatch color={STRATEGY_COLORS[strategy]} />
      <AppText variant="label">{getStrategyName(strategy)}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
});
