import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import StepIndicator from '../../../components/StepIndicator';
import { spacing } from '../../../constants/theme';
import { FREE_LIMITS } from '../../../domain/entitlements';
import { usePlan } from '../../../hooks/usePlan';
import { selectIsPro } from '../../../store/selectors/entitlement';
import { selectCustomBucketCount } from '../../../store/selectors/limits';

/** How many of the free custom buckets are in use. Renders nothing on Pro. */
export default function FreeLimitMeter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = usePlan(selectIsPro);
  const customBucketCount = usePlan(selectCustomBucketCount);
  if (isPro) return null;

  const max = FREE_LIMITS.customBuckets;
  const usedCount = Math.min(customBucketCount, max);

  return (
    <View style={styles.meter}>
      <View style={styles.usage}>
        <View aria-hidden>
          <StepIndicator step={usedCount} stepCount={max} segmentWidth={10} />
        </View>
        <AppText variant="footnote">{t('buckets.limits.meter', { usedCount, max })}</AppText>
      </View>
      <Button
        size="small"
        variant="text"
        label={t('buckets.limits.upgrade')}
        style={styles.upgrade}
        onPress={() => navigation.navigate('Paywall', { feature: 'buckets' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
  },
  usage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  // Aligns the label of the text button with the cards' edges.
  upgrade: { marginHorizontal: -spacing.sm },
});
