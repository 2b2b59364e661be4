import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { AppContext } from '../../../store/AppContext';
import { selectReminders } from '../../../store/selectors/reminders';
import { openReminder } from '../reminderKinds';

/** Opens the screen of a pressed notification's reminder, or the list if several or none of them remain. */
export default function NotificationPressHandler() {
  const navigation = useNavigation();
  const { services, planStore } = useContext(AppContext);

  useEffect(() => {
    function handlePress({ reminderIds }) {
      const reminders = selectReminders(planStore.getState()).filter(({ id }) => reminderIds.includes(id));
      if (reminders.length === 1) openReminder(navigation, reminders[0]);
      else navigation.navigate('ReminderList');
    }

    return services.push.subscribeToPresses(handlePress);
  }, [navigation, planStore, services]);

  return null;
}
