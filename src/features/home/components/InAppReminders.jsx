import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import { useEnabledReminders } from '../../../hooks/useEnabledReminders';
import { useReminderSettings } from '../../../hooks/useReminderSettings';
import { useReminderText } from '../../../hooks/useReminderText';
import { selectHomeReminders } from '../../../store/selectors/reminders';

/** Links to the reminder list while notifications cannot be delivered and Home omits a current reminder. */
export default function InAppReminders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeReminder = useReminderText();
  const { isInAppOnly } = useReminderSettings();
  const reminders = useEnabledReminders(selectHomeReminders);
  if (!isInAppOnly || reminders.length === 0) return null;

  return (
    <Banner
      icon={Bell}
      title={t('reminders.home.title', { count: reminders.length })}
      message={t('reminders.home.preview', describeReminder(reminders[0]))}
      onPress={() => navigation.navigate('ReminderList')}
    />
  );
}
