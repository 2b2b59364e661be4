import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';

import Banner from '../../../../components/feedback/Banner';
import ErrorBanner from '../../../../components/feedback/ErrorBanner';
import { useFormat } from '../../../../hooks/useFormat';
import { useMemberName } from '../../../../hooks/useMemberName';
import { usePlanStatus } from '../../hooks/usePlanStatus';
import { useSavePlan } from '../../hooks/useSavePlan';

/** Says that expected pay, starting with `payday`, covers the whole shortfall, and offers to record it next. */
export default function ExpectedPayBanner({ payday }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const getMemberName = useMemberName();
  const { status } = usePlanStatus({ isRescueOpen: true });
  const save = useSavePlan();

  return (
    <>
      <Banner
        icon={CalendarCheck}
        title={t('paychecks.rescue.expectedPayTitle')}
        message={t('paychecks.rescue.expectedPayMessage', {
          name: getMemberName(payday.earnerId),
          amount: formatAmount(payday.expectedAmount),
          date: formatDate(payday.date),
        })}
        action={{
          label: t('paychecks.rescue.recordNext'),
          disabled: status !== 'balanced',
          isLoading: save.isRunning,
          onPress: () => save.run(payday),
        }}
      />
      <ErrorBanner error={save.error} />
    </>
  );
}
