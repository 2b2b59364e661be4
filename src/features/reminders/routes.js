import ReminderListScreen from './screens/ReminderListScreen';
import ReminderSettingsScreen from './screens/ReminderSettingsScreen';

export const remindersRoutes = [
  { name: 'Reminders', component: ReminderSettingsScreen },
  { name: 'ReminderList', component: ReminderListScreen },
];
