import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import EmptyState from '../../../components/feedback/EmptyState';
import NotSyncedBadge from '../../../components/feedback/NotSyncedBadge';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import MissingTargetScreen from '../../../components/ledger/MissingTargetScreen';
import { FREE_LIMITS } from '../../../domain/entitlements';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectMeeting } from '../../../store/selectors/meetings';
import MeetingRecap from '../components/MeetingRecap';

export default function MeetingDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDateHeading } = useFormat();
  const getMemberName = useMemberName();
  const meeting = usePlan((state) => selectMeeting(state, route.params.meetingId));
  if (!meeting) return <MissingTargetScreen />;

  const header = <ScreenHeader title={t('meetings.title')} />;

  if (meeting.isLocked) {
    const openPaywall = () => navigation.navigate('Paywall', { feature: 'meetingHistory' });
    return (
      <Screen header={header}>
        <EmptyState
          illustration="lock"
          title={t('meetings.history.limitTitle')}
          message={t('meetings.history.limitMessage', { limit: FREE_LIMITS.meetings })}
          action={{ label: t('meetings.history.unlock'), onPress: openPaywall }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <ScreenTitle
        title={formatDateHeading(meeting.heldOn)}
        message={t('meetings.history.savedBy', { name: getMemberName(meeting.savedBy) })}
      />
      {meeting.isPending && <NotSyncedBadge style={styles.badge} />}
      <MeetingRecap items={meeting.items} nextMoves={meeting.nextMoves} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
