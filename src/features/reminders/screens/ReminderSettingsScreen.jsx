import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import Switch from '../../../components/form/Switch';
import IconTile from '../../../components/IconTile';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { REMINDER_KINDS } from '../../../domain/reminders/reminders';
import { useReminderSettings } from '../../../hooks/useReminderSettings';
import NotificationStatusBanner from '../components/NotificationStatusBanner';
import ReminderKindRow from '../components/ReminderKindRow';
import ReminderTimeRow from '../components/ReminderTimeRow';

export default function ReminderSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isEnabled, setEnabled } = useReminderSettings();

  return (
    <Screen header={<ScreenHeader title={t('reminders.title')} />}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Bell} />}
          title={t('reminders.settings.enable')}
          subtitle={t('reminders.settings.enableHint')}
          trailing={<Switch label={t('reminders.settings.enable')} value={isEnabled} onChange={setEnabled} />}
        />
        {isEnabled && <ReminderTimeRow />}
        <ListRow
          leading={<IconTile icon={Inbox} />}
          title={t('reminders.list.title')}
          hasChevron
          onPress={() => navigation.navigate('ReminderList', undefined, { pop: true })}
        />
      </RowGroup>
      <NotificationStatusBanner />
      <Section title={t('reminders.settings.kinds')}>
        <RowGroup>
          {REMINDER_KINDS.map((kind) => (
            <ReminderKindRow key={kind} kind={kind} />
          ))}
        </RowGroup>
      </Section>
      <Banner tone="neutral" icon={EyeOff} message={t('reminders.settings.privacy')} />
    </Screen>
  );
}
