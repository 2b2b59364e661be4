import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectUserId } from '../../../store/selectors/members';
import { selectOpenNextMoves } from '../../../store/selectors/nextMoves';

/** Ends the flow on both phones once either member has saved `meeting`. */
export default function MeetingSavedView({ meeting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const userId = usePlan(selectUserId);
  const hasOpenNextMoves = usePlan(selectOpenNextMoves).length > 0;
  const title =
    meeting.savedBy === userId
      ? t('meetings.saved.title')
      : t('meetings.saved.partnerTitle', { name: getMemberName(meeting.savedBy) });
  useAnnouncement(title);

  // The buttons are not in the footer, where the second tap of a double tap on Save would land.
  return (
    <Screen header={<ScreenHeader leading="close" title={t('meetings.title')} />}>
      <EmptyState
        illustration="allClear"
        title={title}
        message={hasOpenNextMoves ? t('meetings.saved.message') : t('meetings.saved.messageWithoutNextMoves')}
        action={{ label: t('common.actions.done'), onPress: () => navigation.goBack() }}
      >
        <Button
          variant="text"
          label={t('meetings.saved.openSummary')}
          onPress={() => navigation.replace('MeetingDetail', { meetingId: meeting.id })}
        />
      </EmptyState>
    </Screen>
  );
}
