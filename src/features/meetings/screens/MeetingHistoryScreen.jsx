import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import EmptyState from '../../../components/feedback/EmptyState';
import HeadlineCard from '../../../components/HeadlineCard';
import ListScreen from '../../../components/layout/ListScreen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import { FREE_LIMITS } from '../../../domain/entitlements';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectMeetingDraft, selectMeetingHistory } from '../../../store/selectors/meetings';
import MeetingRow from '../components/MeetingRow';

export default function MeetingHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const meetings = usePlan(selectMeetingHistory);
  const draft = usePlan(selectMeetingDraft);
  const hasLockedMeetings = meetings.some((meeting) => meeting.isLocked);
  const startAction = {
    label: draft ? t('meetings.resume') : t('meetings.start'),
    onPress: () => navigation.navigate('MoneyMeeting'),
  };

  const headline = meetings.length > 0 && (
    <HeadlineCard
      caption={t('meetings.history.since', { date: formatDate(meetings.at(-1).heldOn) })}
      title={t('meetings.history.meetingCount', { count: meetings.length })}
      message={t('meetings.history.message')}
    />
  );
  const emptyState = (
    <EmptyState
      illustration="conversation"
      title={t('meetings.history.emptyTitle')}
      message={t('meetings.history.emptyMessage')}
      action={startAction}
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
      footer={meetings.length > 0 && <Button {...startAction} />}
      data={meetings}
      renderRow={(meeting) => <MeetingRow meeting={meeting} />}
      ListHeaderComponent={headline}
      ListEmptyComponent={emptyState}
      ListFooterComponent={hasLockedMeetings ? limitBanner : null}
    />
  );
}
