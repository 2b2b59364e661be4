import { useNavigation } from '@react-navigation/native';

import { getFeatureAccess } from '../domain/entitlements';
import { selectTier } from '../store/selectors/entitlement';
import { usePlan } from './usePlan';

/** Gates Pro features behind the Paywall. Each `feature` parameter is a key of `PRO_FEATURES`. */
export function useProAccess() {
  const navigation = useNavigation();
  const tier = usePlan(selectTier);
  const isPro = tier === 'pro';

  /** Whether `openProRoute` would show the Paywall for `feature`. */
  function isFeatureLocked(feature) {
    return getFeatureAccess(feature, tier) === 'locked';
  }

  /** Opens the route `name`. A locked `feature` shows the Paywall, which opens the route after a purchase. */
  function openProRoute(feature, name, params) {
    if (isFeatureLocked(feature)) {
      navigation.navigate('Paywall', { feature, returnTo: { name, params } });
      return;
    }
    navigation.navigate(name, params);
  }

  /** Calls `action` on Pro. Otherwise shows the Paywall, which returns to the current screen. */
  function runProAction(feature, action) {
    if (!isPro) {
      navigation.navigate('Paywall', { feature });
      return;
    }
    action();
  }

  return { isPro, hasLapsed: tier === 'lapsed', isFeatureLocked, openProRoute, runProAction };
}
