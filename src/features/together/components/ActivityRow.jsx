import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import LedgerRow from '../../../components/ledger/LedgerRow';
import Avatar from '../../../components/members/Avatar';
import TextSlot from '../../../components/TextSlot';
import { getLocalTime } from '../../../domain/localTime';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { EVENT_TITLE_KEYS } from '../eventTitles';
import { useEventSubject } from '../hooks/useEventSubject';

export default function ActivityRow({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const getMemberName = useMemberName();
  const { label, amount = null, routeName, params } = useEventSubject(event);
  const title = t(EVENT_TITLE_KEYS[event.subject][event.action], { name: getMemberName(event.memberId) });

  return (
    <LedgerRow
      leading={<Avatar memberId={event.memberId} />}
      title={<AppText variant="label">{title}</AppText>}
      subtitle={
        <TextSlot variant="footnote" color="textSecondary" maxLineCount={2}>
          {label}
        </TextSlot>
      }
      trailing={
        <>
          {amount !== null && <Amount amount={amount} />}
          <AppText variant="caption" color="textSecondary">
            {formatTime(getLocalTime(event.time))}
          </AppText>
        </>
      }
      isPending={event.record.isPending}
      onPress={() => navigation.navigate(routeName, params)}
    />
  );
}
