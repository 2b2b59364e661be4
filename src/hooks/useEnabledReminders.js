import { useMemo } from 'react';

import { selectReminders } from '../store/selectors/reminders';
import { usePlan } from './usePlan';
import { useReminderSettings } from './useReminderSettings';

/** Returns the reminders of `selector` whose kind is enabled on this device. */
export function useEnabledReminders(selector = selectReminders) {
  const reminders = usePlan(selector);
  const { disabledKinds } = useReminderSettings();
  return useMemo(
    () => reminders.filter(({ kind }) => !disabledKinds.includes(kind)),
    [reminders, disabledKinds],
  );
}
