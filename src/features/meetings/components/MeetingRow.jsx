import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import LedgerRow from '../../../components/ledger/LedgerRow';
import ProBadge from '../../../components/pro/ProBadge';
import { useFormat } from '../../../hooks/useFormat';
import { useProAccess } from '../../../hooks/useProAccess';

export default function MeetingRow({ meeting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormat();
  const { openProRoute } = useProAccess();
  const title = formatRelativeDate(meeting.heldOn);
  const params = { meetingId: meeting.id };

  if (meeting.isLocked) {
    return (
      <LedgerRow
        leading={<IconTile icon={Lock} tone="neutral" />}
        title={title}
        subtitle={t('meetings.history.locked')}
        trailing={<ProBadge />}
        hasChevron
        onPress={() => openProRoute('meetingHistory', 'MeetingDetail', params)}
      />
    );
  }

  return (
    <LedgerRow
      leading={<IconTile icon={CalendarCheck} />}
      title={title}
      subtitle={t('meetings.history.counts', {
        items: t('meetings.history.itemCount', { count: meeting.items.length }),
        nextMoves: t('meetings.history.nextMoveCount', { count: meeting.nextMoves.length }),
      })}
      isPending={meeting.isPending}
      hasChevron
      onPress={() => navigation.navigate('MeetingDetail', params)}
    />
  );
}
