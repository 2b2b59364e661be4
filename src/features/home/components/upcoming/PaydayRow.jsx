import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Amount from '../../../../components/amounts/Amount';
import AppText from '../../../../components/AppText';
import { LEDGER_ICON_SIZE } from '../../../../components/ledger/LedgerRow';
import ListRow from '../../../../components/lists/ListRow';
import Avatar from '../../../../components/members/Avatar';
import { useFormat } from '../../../../hooks/useFormat';
import { useMemberName } from '../../../../hooks/useMemberName';
import { usePlan } from '../../../../hooks/usePlan';

/** An expected payday. Today's opens the planner, and a later one opens its earner's pay schedule. */
export default function PaydayRow({ payday }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormat();
  const getMemberName = useMemberName();
  const today = usePlan((state) => state.today);
  const { earnerId, date, expectedAmount } = payday;

  function openPayday() {
    if (date === today) navigation.navigate('PaycheckPlanner', { earnerId, date });
    else navigation.navigate('PaySchedule', { memberId: earnerId });
  }

  return (
    <ListRow
      leading={<Avatar memberId={earnerId} size={LEDGER_ICON_SIZE} />}
      title={t('home.upcoming.payday', { name: getMemberName(earnerId) })}
      subtitle={formatRelativeDate(date)}
      trailing={
        <>
          <Amount amount={expectedAmount} />
          <AppText variant="caption" color="textSecondary">
            {t('home.upcoming.expected')}
          </AppText>
        </>
      }
      onPress={openPayday}
    />
  );
}
