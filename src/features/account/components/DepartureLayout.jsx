import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import PreparationSection from './PreparationSection';

/**
 * The frame of Leave Household and Delete Account; `children` explain the action. The button `actionLabel` opens
 * a `ConfirmSheet` with the props in `confirmation`, which runs the async function `onConfirm`.
 */
export default function DepartureLayout({ actionLabel, confirmation, onConfirm, children }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const departure = useAsyncAction(onConfirm);

  function cancelConfirmation() {
    // A request that has been sent cannot be cancelled, so the sheet stays to show its outcome.
    if (departure.isRunning) return;
    departure.clearError();
    setIsConfirming(false);
  }

  return (
    <Screen header={<ScreenHeader title={actionLabel} />}>
      {children}
      <PreparationSection />
      {/* Not a pinned footer: in a short window, the user must scroll past the free export to reach it. */}
      <Button
        variant="destructiveFilled"
        label={actionLabel}
        onPress={() => setIsConfirming(true)}
        style={styles.action}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        isLoading={departure.isRunning}
        onConfirm={departure.run}
        onCancel={cancelConfirmation}
        {...confirmation}
      >
        <ErrorBanner error={departure.error} />
      </ConfirmSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: 'auto' },
});
