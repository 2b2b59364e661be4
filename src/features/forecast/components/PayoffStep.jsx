import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { fontScaleLimit, radius, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../hooks/useTheme';

const MARKER_SIZE = 22;

/** One debt on a payoff timeline. `month` is `null` when the forecast does not pay it off. */
export default memo(function PayoffStep({ position, name, month, color, isLast }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMonth } = useFormat();

  return (
    <View accessible role="listitem" style={styles.step}>
      <View style={styles.timeline}>
        <View style={[styles.marker, { borderColor: colors[color] }]}>
          <AppText variant="tabLabel" color={color} maxFontSizeMultiplier={fontScaleLimit.regular}>
            {position}
          </AppText>
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.progressTrack }]} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <AppText variant="footnoteStrong" maxLineCount={2}>
          {name}
        </AppText>
        <AppText variant="footnote" color={month ? 'textSecondary' : 'warning'}>
          {month ? formatMonth(month, 'short') : t('forecast.order.noDate')}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.sm },
  timeline: { alignItems: 'center' },
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.full,
  },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, borderRadius: radius.full },
  text: { flex: 1, paddingTop: spacing.xxs },
  spacedText: { paddingBottom: spacing.md },
});
