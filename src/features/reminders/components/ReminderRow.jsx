import { useNavigation } from '@react-navigation/native';

import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import { useReminderText } from '../../../hooks/useReminderText';
import { KIND_CONFIGS, openReminder } from '../reminderKinds';

export default function ReminderRow({ reminder }) {
  const navigation = useNavigation();
  const describeReminder = useReminderText();
  const { title, detail, isPastDue } = describeReminder(reminder);

  return (
    <ListRow
      leading={<IconTile icon={KIND_CONFIGS[reminder.kind].icon} tone={isPastDue ? 'warning' : 'info'} />}
      title={title}
      subtitle={detail}
      subtitleColor={isPastDue ? 'warning' : 'textSecondary'}
      hasChevron
      onPress={() => openReminder(navigation, reminder)}
    />
  );
}
