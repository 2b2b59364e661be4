import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';

import HideAmountsButton from '../../../components/amounts/HideAmountsButton';
import Button from '../../../components/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import ListScreen from '../../../components/layout/ListScreen';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ObligationRow from '../../../components/ledger/ObligationRow';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectUpcomingSummary } from '../../../store/selectors/home';
import PaydayRow from '../components/upcoming/PaydayRow';
import UpcomingSummary from '../components/upcoming/UpcomingSummary';

function renderEvent({ type, payday, obligation }) {
  return type === 'payday' ? <PaydayRow payday={payday} /> : <ObligationRow obligation={obligation} />;
}

export default function UpcomingScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const summary = usePlan(selectUpcomingSummary);
  const header = <ScreenHeader title={t('home.upcoming.title')} trailing={<HideAmountsButton />} />;

  if (summary.periods.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="paychecks"
          title={t('home.upcoming.empty.title')}
          message={t('home.upcoming.empty.message')}
          action={{
            label: t('home.schedule.add'),
            icon: CalendarPlus,
            onPress: () => navigation.navigate('PaySchedule'),
          }}
        >
          <Button variant="text" label={t('debts.add')} onPress={() => navigation.navigate('DebtEditor')} />
        </EmptyState>
      </Screen>
    );
  }

  function describePeriod({ startDate, endDate }) {
    if (startDate === endDate) return formatDate(startDate);
    return t('home.upcoming.period', { startDate: formatDate(startDate), endDate: formatDate(endDate) });
  }

  const sections = summary.periods.map((period) => ({
    key: period.startDate,
    title: describePeriod(period),
    trailing:
      period.dueAmount > 0 && t('home.upcoming.periodDue', { amount: formatAmount(period.dueAmount) }),
    data: period.events,
  }));

  return (
    <ListScreen
      header={header}
      sections={sections}
      renderRow={renderEvent}
      ListHeaderComponent={<UpcomingSummary summary={summary} />}
    />
  );
}
