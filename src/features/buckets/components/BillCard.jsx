import { useTranslation } from 'react-i18next';

import Amount from '../../../components/Amount';
import FactsCard from '../../../components/FactsCard';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectNextObligation } from '../../../store/selectors/commitments';

/** The next obligation of `bill` and its funding. A bill without obligations shows its terms. */
export default function BillCard({ bill }) {
  const { t } = useTranslation();
  const { formatDate, formatDueDay } = useFormat();
  const obligation = usePlan((state) => selectNextObligation(state, bill.id));

  if (!obligation) {
    const dueDay = t('forms.fields.dueDayValue', { day: formatDueDay(bill.dueDay) });
    return <FactsCard facts={[{ label: t('buckets.editor.dueDay'), value: dueDay }]} />;
  }

  return (
    <FactsCard
      facts={[
        { label: t('buckets.detail.nextDue'), value: formatDate(obligation.dueDate) },
        { label: t('buckets.detail.funded'), value: <Amount amount={obligation.fundedAmount} /> },
        { label: t('buckets.detail.unfunded'), value: <Amount amount={obligation.unfundedAmount} /> },
      ]}
    />
  );
}
