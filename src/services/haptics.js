import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// Feedback is optional: a device without a vibration motor must not fail the action that it accompanies.
function ignoreError() {}

/** For a save or a confirmed payment. */
export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}

/** For a changed option, a slider step or a reordered row. */
export function playSelectionHaptic() {
  if (Platform.OS === 'android') {
    // On Android, `selectionAsync` runs the motor for 50 ms, so the steps of a drag would merge into one vibration.
    Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click).catch(ignoreError);
  } else {
    Haptics.selectionAsync().catch(ignoreError);
  }
}
