import { addYears } from 'date-fns/addYears';
import { subDays } from 'date-fns/subDays';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import AppText from '../src/components/AppText';
import Button from '../src/components/Button';
import Chip from '../src/components/Chip';
import ErrorBanner from '../src/components/feedback/ErrorBanner';
import ControlLabel from '../src/components/form/ControlLabel';
import Switch from '../src/components/form/Switch';
import { spacing } from '../src/constants/theme';
import { useAsyncAction } from '../src/hooks/useAsyncAction';
import { setFakeSubscription } from './fakePurchase';

const SWITCH_LABELS = {
  isAvailable: 'Store available',
  isSlow: 'Slow responses',
  isTrialEligible: 'Eligible for a trial',
};

const PURCHASE_OUTCOMES = [
  { label: 'Succeeds', purchaseErrorCode: null },
  { label: 'Is cancelled', purchaseErrorCode: 'purchaseCancelled' },
  { label: 'Fails', purchaseErrorCode: 'purchaseFailed' },
  { label: 'Stays pending', purchaseErrorCode: 'purchasePending' },
];

/** Controls `services.billing`, which must come from `createFakeBilling`. */
export default function BillingPanel({ services }) {
  const { billing, functions, clock } = services;
  const settings = useStore(billing.settingsStore);
  const updateSettings = billing.settingsStore.setState;

  const grantAction = useAsyncAction(async () => {
    const entitlement = await setFakeSubscription(functions, addYears(clock.now(), 1).getTime());
    updateSettings({ entitlement });
  });
  const lapseAction = useAsyncAction(async () => {
    // Cleared first, or the recheck that follows the lapse would report the purchase again.
    updateSettings({ entitlement: null });
    await setFakeSubscription(functions, subDays(clock.now(), 1).getTime());
  });

  return (
    <View style={styles.panel}>
      <View>
        {Object.entries(SWITCH_LABELS).map(([name, label]) => (
          <View key={name} style={styles.row}>
            <ControlLabel label={label} />
            <Switch
              label={label}
              value={settings[name]}
              onChange={(value) => updateSettings({ [name]: value })}
            />
          </View>
        ))}
      </View>
      <AppText variant="label">A purchase</AppText>
      <View role="radiogroup" aria-label="A purchase" style={styles.row}>
        {PURCHASE_OUTCOMES.map(({ label, purchaseErrorCode }) => (
          <Chip
            key={label}
            label={label}
            isSelected={settings.purchaseErrorCode === purchaseErrorCode}
            onPress={() => updateSettings({ purchaseErrorCode })}
          />
        ))}
      </View>
      <AppText variant="label">The signed-in member’s subscription</AppText>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label="Grant Pro"
          isLoading={grantAction.isRunning}
          onPress={grantAction.run}
        />
        <Button
          variant="secondary"
          label="Lapse Pro"
          isLoading={lapseAction.isRunning}
          onPress={lapseAction.run}
        />
      </View>
      <ErrorBanner error={grantAction.error ?? lapseAction.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
