import { lightFormat } from 'date-fns/lightFormat';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import AppText from '../../src/components/AppText';
import ListRow from '../../src/components/lists/ListRow';
import { spacing } from '../../src/constants/theme';
import SettingChoice from './SettingChoice';
import SettingSwitch from './SettingSwitch';

const PROMPT_RESULTS = [
  { label: 'Is accepted', value: 'granted' },
  { label: 'Is declined', value: 'denied' },
];

const PERMISSIONS = [
  { label: 'Not asked', value: 'undetermined' },
  { label: 'Granted', value: 'granted' },
  { label: 'Denied', value: 'denied' },
];

/** Controls `push`, which must come from `createFakePush`. Pressing a reminder presses its notification. */
export default function PushPanel({ push, onReminderPress }) {
  const { store } = push;
  const reminders = useStore(store, (state) => state.scheduledReminders);

  function pressReminder(reminder) {
    onReminderPress();
    push.simulatePress(reminder);
  }

  return (
    <View style={styles.panel}>
      <SettingSwitch label="Notifications reachable" store={store} fieldName="isReachable" />
      <SettingChoice
        label="Notification permission"
        store={store}
        fieldName="permission"
        options={PERMISSIONS}
      />
      <SettingChoice
        label="The permission prompt"
        store={store}
        fieldName="promptResult"
        options={PROMPT_RESULTS}
      />
      <AppText variant="label">Scheduled reminders: {reminders.length}</AppText>
      {reminders.map((reminder) => (
        <ListRow
          key={reminder.id}
          title={reminder.title}
          subtitle={`${lightFormat(reminder.triggerTime, 'yyyy-MM-dd HH:mm')} · ${reminder.body}`}
          onPress={() => pressReminder(reminder)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
