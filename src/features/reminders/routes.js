import ReminderListScreen from './screens/ReminderListScreen';
import RemindersScreen from './screens/RemindersScreen';

export const remindersRoutes = [
  { name: 'Reminders', component: RemindersScreen },
  { name: 'ReminderList', component: ReminderListScreen },
];
