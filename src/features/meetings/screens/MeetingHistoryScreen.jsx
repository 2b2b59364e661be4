import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import EmptyState from '../../../components/feedback/EmptyState';
import ListScreen from '../../../components/layout/ListScreen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import { FREE_LIMITS } from '../../../domain/entitlements';
import { usePlan } from '../../../hooks/usePlan';
import { selectMeetingHistory } from '../../../store/selectors/meetings';
import MeetingRow from '../components/MeetingRow';

export default function MeetingHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const meetings = usePlan(selectMeetingHistory);
  const hasLockedMeetings = meetings.some((meeting) => meeting.isLocked);

  const emptyState = (
    <EmptyState
      illustration="conversation"
      title={t('meetings.history.emptyTitle')}
      message={t('meetings.history.emptyMessage')}
      action={{ label: t('meetings.start'), onPress: () => navigation.navigate('MoneyMeeting') }}
    />
  );
  const limitBanner = (
    <Banner
      icon={Lock}
      title={t('meetings.history.limitTitle')}
      message={t('meetings.history.limitMessage', { limit: FREE_LIMITS.meetings })}
      onPress={() => navigation.navigate('Paywall', { feature: 'meetingHistory' })}
    />
  );

  return (
    <ListScreen
      header={<ScreenHeader title={t('meetings.history.title')} />}
      data={meetings}
      renderRow={(meeting) => <MeetingRow meeting={meeting} />}
      ListEmptyComponent={emptyState}
      ListFooterComponent={hasLockedMeetings ? limitBanner : null}
    />
  );
}
