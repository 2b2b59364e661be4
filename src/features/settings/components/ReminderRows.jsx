import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import Switch from '../../../components/form/Switch';
import { useReminderSettings } from '../../../hooks/useReminderSettings';
import SettingsRow from './SettingsRow';

export default function ReminderRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isEnabled, isInAppOnly, setEnabled } = useReminderSettings();
  const title = t('settings.data.reminders');

  return (
    <>
      <SettingsRow
        icon={Bell}
        title={title}
        subtitle={isInAppOnly && t('reminders.status.title')}
        trailing={<Switch label={title} value={isEnabled} onChange={setEnabled} />}
      />
      <SettingsRow
        hasChevron
        icon={Clock}
        title={t('settings.data.reminderOptions')}
        onPress={() => navigation.navigate('Reminders')}
      />
    </>
  );
}
