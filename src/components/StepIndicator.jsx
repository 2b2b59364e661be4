import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/**
 * Fills the first `step` of `stepCount` segments. They span the parent's width unless `segmentWidth` is set
 * (40 in a header). Its accessible name is "Step 2 of 5".
 */
export default function StepIndicator({ step, stepCount, segmentWidth }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const widthStyle = segmentWidth ? { width: segmentWidth } : { flex: 1 };

  return (
    <View accessible role="img" aria-label={t('common.step', { step, stepCount })} style={styles.steps}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            widthStyle,
            { backgroundColor: index < step ? colors.primary : colors.progressTrack },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 5 },
  segment: { height: 6, borderRadius: radius.full },
});
