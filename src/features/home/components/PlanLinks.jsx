import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { LOOKAHEAD_DAYS } from '../../../domain/ledger/obligations';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectPartner } from '../../../store/selectors/members';
import { selectLatestPaycheck } from '../../../store/selectors/paychecks';

export default function PlanLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const getMemberName = useMemberName();
  const paycheck = usePlan(selectLatestPaycheck);
  const partner = usePlan(selectPartner);

  return (
    <Section title={t('home.links.title')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={CalendarDays} />}
          title={t('home.upcoming.title')}
          subtitle={t('home.links.upcomingHint', { dayCount: LOOKAHEAD_DAYS })}
          hasChevron
          onPress={() => navigation.navigate('Upcoming')}
        />
        {paycheck && (
          <ListRow
            leading={<IconTile icon={ClipboardCheck} />}
            title={t('home.links.latestPromise')}
            subtitle={t('home.paycheckOf', {
              name: getMemberName(paycheck.earnerId),
              date: formatDate(paycheck.date),
            })}
            hasChevron
            onPress={() => navigation.navigate('PaydayPromise', { paycheckId: paycheck.id })}
          />
        )}
        <ListRow
          leading={<IconTile icon={RotateCcwClock} />}
          title={t('home.links.history')}
          subtitle={t('home.links.historyHint')}
          hasChevron
          onPress={() => navigation.navigate('PaycheckHistory')}
        />
        {!partner && (
          <ListRow
            leading={<IconTile icon={UserPlus} />}
            title={t('home.links.invite')}
            subtitle={t('home.checklist.partner.hint')}
            hasChevron
            onPress={() => navigation.navigate('InvitePartner')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
