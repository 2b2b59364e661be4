import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/feedback/EmptyState';
import ListScreen from '../../../components/layout/ListScreen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import { getEventKey } from '../../../domain/activity';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectActivityDays } from '../../../store/selectors/activity';
import ActivityRow from '../components/ActivityRow';
import { useEventText } from '../hooks/useEventText';

// A SectionList scans every section for each row, so years of history are added a page at a time.
const DAYS_PER_PAGE = 30;

export default function ActivityScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const describeEvent = useEventText();
  const days = usePlan(selectActivityDays);
  const [dayCount, setDayCount] = useState(DAYS_PER_PAGE);
  const sections = days
    .slice(0, dayCount)
    .map(({ date, events }) => ({ key: date, title: formatRelativeDate(date), data: events }));

  const emptyState = (
    <EmptyState
      illustration="conversation"
      title={t('together.activity.emptyTitle')}
      message={t('together.activity.emptyMessage')}
      action={{ label: t('debts.add'), icon: Plus, onPress: () => navigation.navigate('DebtEditor') }}
    />
  );

  return (
    <ListScreen
      header={<ScreenHeader title={t('together.activity.title')} />}
      sections={sections}
      keyExtractor={getEventKey}
      renderRow={(event) => <ActivityRow event={event} {...describeEvent(event)} />}
      onEndReached={() => setDayCount(sections.length + DAYS_PER_PAGE)}
      ListEmptyComponent={emptyState}
    />
  );
}
