import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import Amount from '../../../../components/amounts/Amount';
import DetailTotal from '../../../../components/amounts/DetailTotal';
import Badge from '../../../../components/Badge';
import FactsCard from '../../../../components/FactsCard';
import Banner from '../../../../components/feedback/Banner';
import SegmentedBar from '../../../../components/SegmentedBar';
import { useFormat } from '../../../../hooks/useFormat';
import { usePlan } from '../../../../hooks/usePlan';
import { selectNextPayday } from '../../../../store/selectors/paydays';

/** The totals of `summarizeUpcoming`. */
export default function UpcomingSummary({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormat();
  const hasPaySchedule = usePlan(selectNextPayday) !== null;
  const { dueAmount, expectedPay, endDate } = summary;

  const segments = [
    { variant: 'covered', label: t('ledger.funding.funded'), value: summary.fundedAmount },
    { variant: 'assigned', label: t('ledger.funding.setAside'), value: summary.setAsideAmount },
    { variant: 'empty', label: t('ledger.funding.unfunded'), value: summary.unfundedAmount },
  ];

  return (
    <>
      <DetailTotal label={t('home.upcoming.dueBy', { date: formatDate(endDate) })} amount={dueAmount}>
        {expectedPay > 0 && (
          <Badge
            icon={Wallet}
            label={t('home.upcoming.expectedPay', { amount: formatAmount(expectedPay) })}
          />
        )}
      </DetailTotal>
      {dueAmount > 0 && (
        <FactsCard
          header={<SegmentedBar segments={segments} />}
          facts={segments.map(({ label, value }) => ({ label, value: <Amount amount={value} /> }))}
        />
      )}
      {!hasPaySchedule && (
        <Banner
          icon={CalendarPlus}
          title={t('home.schedule.add')}
          message={t('home.schedule.hint')}
          onPress={() => navigation.navigate('PaySchedule')}
        />
      )}
    </>
  );
}
