import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/lists/ListRow';
import Avatar from '../../../components/members/Avatar';
import { addDays } from '../../../domain/dates';
import { getNextPayday } from '../../../domain/paySchedule';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectUserId } from '../../../store/selectors/members';

/** A `member` and their pay schedule. It opens the schedule's editor. */
export default function PayScheduleRow({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const getMemberName = useMemberName();
  const userId = usePlan(selectUserId);
  const today = usePlan((state) => state.today);
  const name = getMemberName(member.id);

  function describeSchedule(schedule) {
    if (!schedule) return t('account.members.noSchedule');
    const nextPayday = getNextPayday(schedule, addDays(today, -1));
    return t(`account.members.schedules.${schedule.frequency}`, { date: formatDate(nextPayday) });
  }

  return (
    <ListRow
      hasChevron
      leading={<Avatar memberId={member.id} />}
      title={member.id === userId ? t('account.members.you', { name }) : name}
      subtitle={describeSchedule(member.paySchedule)}
      onPress={() => navigation.navigate('PaySchedule', { memberId: member.id })}
    />
  );
}
