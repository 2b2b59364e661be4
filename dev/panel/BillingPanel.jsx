import { addYears } from 'date-fns/addYears';
import { subDays } from 'date-fns/subDays';
import { StyleSheet, View } from 'react-native';

import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import ErrorBanner from '../../src/components/feedback/ErrorBanner';
import { spacing } from '../../src/constants/theme';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { setFakeSubscription } from '../fakePurchase';
import SettingChoice from './SettingChoice';
import SettingSwitch from './SettingSwitch';

const PURCHASE_OUTCOMES = [
  { label: 'Succeeds', value: null },
  { label: 'Is cancelled', value: 'purchaseCancelled' },
  { label: 'Fails', value: 'purchaseFailed' },
  { label: 'Stays pending', value: 'purchasePending' },
];

/** Controls `services.billing`, which must come from `createFakeBilling`. */
export default function BillingPanel({ services }) {
  const { billing, functions, clock } = services;
  const store = billing.settingsStore;

  const grantAction = useAsyncAction(async () => {
    const entitlement = await setFakeSubscription(functions, addYears(clock.now(), 1).getTime());
    store.setState({ entitlement });
  });
  const lapseAction = useAsyncAction(async () => {
    // Cleared first, or the recheck that follows the lapse would report the purchase again.
    store.setState({ entitlement: null });
    await setFakeSubscription(functions, subDays(clock.now(), 1).getTime());
  });

  return (
    <View style={styles.panel}>
      <SettingSwitch label="Store available" store={store} fieldName="isAvailable" />
      <SettingSwitch label="Slow responses" store={store} fieldName="isSlow" />
      <SettingSwitch label="Eligible for a trial" store={store} fieldName="isTrialEligible" />
      <SettingChoice
        label="A purchase"
        store={store}
        fieldName="purchaseErrorCode"
        options={PURCHASE_OUTCOMES}
      />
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
