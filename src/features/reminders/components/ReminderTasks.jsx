import { useEffect } from 'react';

import { useReminderSettings } from '../../../hooks/useReminderSettings';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { replaceNotifications } from '../replaceNotifications';
import NotificationPressHandler from './NotificationPressHandler';
import NotificationScheduler from './NotificationScheduler';

/** Schedules notifications while a plan is open and reminders are enabled, and cancels them otherwise. */
export default function ReminderTasks() {
  const { push } = useServices();
  const { isEnabled } = useReminderSettings();
  const isPlanOpen = useSession((state) => state.stage === 'ready');
  const shouldSchedule = isPlanOpen && isEnabled;

  useEffect(() => {
    if (!shouldSchedule) replaceNotifications(push, []);
  }, [push, shouldSchedule]);

  return (
    <>
      {shouldSchedule && <NotificationScheduler />}
      {isPlanOpen && <NotificationPressHandler />}
    </>
  );
}
