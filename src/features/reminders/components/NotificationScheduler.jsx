import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { listNotifications } from '../../../domain/reminders/notifications';
import { useEnabledReminders } from '../../../hooks/useEnabledReminders';
import { usePlan } from '../../../hooks/usePlan';
import { usePreferences } from '../../../hooks/usePreferences';
import { useReminderSettings } from '../../../hooks/useReminderSettings';
import { useServices } from '../../../hooks/useServices';
import { KIND_CONFIGS } from '../reminderKinds';
import { replaceNotifications } from '../replaceNotifications';

// The lock screen displays this text, so it depends only on the kind and the count.
function buildRequest({ id, kind, triggerTime, reminderIds }, t) {
  const { labelKey, notificationKey } = KIND_CONFIGS[kind];
  return {
    id,
    triggerTime,
    title: t(labelKey),
    body: t(notificationKey, { count: reminderIds.length }),
    data: { reminderIds },
  };
}

/** Keeps the device's scheduled notifications consistent with the plan, the settings and the permission. */
export default function NotificationScheduler() {
  const { t } = useTranslation();
  const { clock, push } = useServices();
  const { time, notificationStatus } = useReminderSettings();
  const reminders = useEnabledReminders();
  const today = usePlan((state) => state.today);
  const updatePreferences = usePreferences((state) => state.updatePreferences);

  useEffect(() => {
    let isCurrent = true;

    async function refreshSchedule() {
      const notifications = listNotifications(reminders, { time, today, currentTime: clock.now() });
      const requests = notifications.map((notification) => buildRequest(notification, t));
      const status = await replaceNotifications(push, requests);
      if (isCurrent && status !== notificationStatus) updatePreferences({ notificationStatus: status });
    }

    refreshSchedule();
    // The permission can change in the system settings while the app is in the background.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshSchedule();
    });
    return () => {
      isCurrent = false;
      subscription.remove();
    };
  }, [clock, notificationStatus, push, reminders, t, time, today, updatePreferences]);

  return null;
}
