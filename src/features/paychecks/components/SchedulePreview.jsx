import Wallet from 'lucide-react-native/icons/wallet';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Icon from '../../../components/Icon';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { addDays } from '../../../domain/dates';
import { listScheduledDates } from '../../../domain/paySchedule';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { convertToSchedule } from '../scheduleForm';

const PAYDAY_COUNT = 4;
const MAX_INTERVAL_DAYS = 33;

/** The next paydays of the schedule in the form. Renders nothing until the form describes one. */
export default function SchedulePreview({ control }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDays } = useFormat();
  const today = usePlan((state) => state.today);
  const schedule = convertToSchedule(useWatch({ control }));
  if (!schedule) return null;

  const endDate = addDays(today, PAYDAY_COUNT * MAX_INTERVAL_DAYS);
  const dates = listScheduledDates(schedule, today, endDate).slice(0, PAYDAY_COUNT);

  return (
    <Section title={t('paychecks.schedule.preview')}>
      <RowGroup>
        {dates.map((date) => (
          <ListRow
            key={date}
            accessible
            leading={<Icon icon={Wallet} color="primaryText" />}
            title={formatDate(date, 'weekday')}
            trailing={formatRelativeDays(date)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
