import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '../../../components/feedback/Banner';
import Skeleton from '../../../components/feedback/Skeleton';
import { radius, spacing } from '../../../constants/theme';
import { describePlan } from '../planText';
import PlanOption, { PLAN_OPTION_MIN_HEIGHT } from './PlanOption';

/** `status` and `plans` come from `useStorePlans`. */
export default function PlanPicker({ status, plans, selectedPlanId, onSelect, disabled }) {
  const { t } = useTranslation();

  if (status === 'unavailable') {
    return (
      <Banner
        isAnnounced
        icon={Store}
        title={t('subscription.paywall.storeUnavailableTitle')}
        message={t('subscription.paywall.storeUnavailableMessage')}
      />
    );
  }

  if (status === 'loading') {
    return (
      <View style={styles.options}>
        <Skeleton height={PLAN_OPTION_MIN_HEIGHT} borderRadius={radius.md} />
        <Skeleton height={PLAN_OPTION_MIN_HEIGHT} borderRadius={radius.md} />
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('subscription.plans.label')} style={styles.options}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          {...describePlan(t, plan, plans)}
          displayPrice={plan.displayPrice}
          isSelected={plan.id === selectedPlanId}
          disabled={disabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
