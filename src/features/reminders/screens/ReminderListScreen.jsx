import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/feedback/EmptyState';
import IconButton from '../../../components/IconButton';
import ListScreen from '../../../components/layout/ListScreen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import { groupReminders } from '../../../domain/reminders/reminders';
import { useEnabledReminders } from '../../../hooks/useEnabledReminders';
import { usePlan } from '../../../hooks/usePlan';
import { useReminderSettings } from '../../../hooks/useReminderSettings';
import NotificationStatusBanner from '../components/NotificationStatusBanner';
import ReminderRow from '../components/ReminderRow';

export default function ReminderListScreen({ navigation }) {
  const { t } = useTranslation();
  const { isInAppOnly } = useReminderSettings();
  const reminders = useEnabledReminders();
  const today = usePlan((state) => state.today);
  const { current, upcoming } = groupReminders(reminders, today);
  const sections = [
    { key: 'current', title: t('reminders.list.current'), data: current },
    { key: 'upcoming', title: t('reminders.list.upcoming'), data: upcoming },
  ];

  const settingsButton = (
    <IconButton
      icon={SlidersHorizontal}
      label={t('reminders.list.openSettings')}
      onPress={() => navigation.navigate('Reminders', undefined, { pop: true })}
    />
  );

  return (
    <ListScreen
      header={<ScreenHeader title={t('reminders.list.title')} trailing={settingsButton} />}
      sections={sections.filter(({ data }) => data.length > 0)}
      renderRow={(reminder) => <ReminderRow reminder={reminder} />}
      ListHeaderComponent={isInAppOnly ? <NotificationStatusBanner /> : null}
      ListEmptyComponent={
        <EmptyState
          illustration="allClear"
          title={t('reminders.list.emptyTitle')}
          message={t('reminders.list.emptyMessage')}
        />
      }
    />
  );
}
