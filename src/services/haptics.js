import * as Haptics from 'expo-haptics';

// Feedback is optional: a device without a vibration motor must not fail the action that it accompanies.
function ignoreError() {}

/** For a save or a confirmed payment. */
export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}

/** For a changed option, a slider step or a reordered row. */
export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(ignoreError);
}
