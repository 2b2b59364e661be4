import { DEFAULT_REMINDER_SETTINGS } from '../domain/reminders/reminders';
import { usePreferences } from './usePreferences';
import { useServices } from './useServices';

/**
 * Returns this device's reminder settings (`isEnabled`, `time` as 'HH:mm', `disabledKinds`) and their setters.
 * `notificationStatus` is the last known permission, or 'unreachable'. `isInAppOnly`: reminders are enabled
 * but notifications cannot be delivered.
 */
export function useReminderSettings() {
  const { push } = useServices();
  const settings = usePreferences((state) => state.reminderSettings) ?? DEFAULT_REMINDER_SETTINGS;
  const notificationStatus = usePreferences((state) => state.notificationStatus);
  const updatePreferences = usePreferences((state) => state.updatePreferences);

  function updateSettings(changedSettings) {
    updatePreferences({ reminderSettings: { ...settings, ...changedSettings } });
  }

  async function requestPermission() {
    const status = await push.requestPermission().catch(() => 'unreachable');
    updatePreferences({ notificationStatus: status });
  }

  /** Enabling requests the notification permission, and succeeds whatever the result. */
  async function setEnabled(isEnabled) {
    if (isEnabled) await requestPermission();
    updateSettings({ isEnabled });
  }

  function setKindEnabled(kind, isEnabled) {
    const otherKinds = settings.disabledKinds.filter((disabledKind) => disabledKind !== kind);
    updateSettings({ disabledKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
  }

  return {
    ...settings,
    notificationStatus,
    isInAppOnly: settings.isEnabled && notificationStatus !== 'granted',
    requestPermission,
    setEnabled,
    setKindEnabled,
    setTime: (time) => updateSettings({ time }),
  };
}
