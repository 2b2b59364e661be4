import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import { usePlan } from '../../../hooks/usePlan';
import { useToast } from '../../../hooks/useToast';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectIsPro } from '../../../store/selectors/entitlement';
import PaywallLayout from '../components/PaywallLayout';
import PaywallOffer from '../components/PaywallOffer';

/**
 * Route params: `feature`, a key of `PRO_FEATURES`, and `returnTo`, the `{ name, params }` of the route that
 * replaces the Paywall once the household is Pro. Without `returnTo` it goes back.
 */
export default function PaywallScreen({ navigation, route }) {
  const { feature, returnTo } = route.params ?? {};
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isFocused = useIsFocused();
  const isPro = usePlan(selectIsPro);
  const [wasProOnOpen] = useState(isPro);

  function openDestination() {
    if (returnTo) {
      navigation.replace(returnTo.name, returnTo.params);
    } else {
      navigation.goBack();
    }
  }

  const handleUnlock = useEffectEvent(() => {
    playSuccessHaptic();
    showToast(t('subscription.paywall.unlocked'));
    openDestination();
  });

  // Only the synced household unlocks, so a purchase, a restore and the partner's purchase all end here.
  useEffect(() => {
    if (isPro && !wasProOnOpen && isFocused) handleUnlock();
  }, [isPro, wasProOnOpen, isFocused]);

  if (!isPro) return <PaywallOffer feature={feature} />;

  return (
    <PaywallLayout feature={feature}>
      <Banner
        tone="success"
        isAnnounced={false}
        title={t('subscription.paywall.activeTitle')}
        message={t('subscription.paywall.activeMessage')}
      />
      <Button label={t('common.actions.continue')} onPress={openDestination} />
    </PaywallLayout>
  );
}
