import { useTranslation } from 'react-i18next';

import Amount from '../../../components/amounts/Amount';
import FactsCard from '../../../components/FactsCard';
import SegmentedBar from '../../../components/SegmentedBar';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectBucketPlan, selectPlannedTotals } from '../../../store/selectors/bucketPlan';

/** How much of this pay period's money for a spending `bucket` is confirmed. Renders nothing without any. */
export default function SpendingCard({ bucket }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const nextPayday = usePlan((state) => selectBucketPlan(state)?.nextPayday);
  const totals = usePlan((state) => selectPlannedTotals(state, bucket.id));
  if (!totals) return null;

  const segments = [
    { variant: 'confirmed', value: totals.actual },
    { variant: 'assigned', value: totals.openAmount },
    { variant: 'skipped', value: totals.skippedAmount },
  ];
  const facts = [
    { label: t('common.statuses.confirmed'), value: <Amount amount={totals.actual} /> },
    { label: t('buckets.detail.open'), value: <Amount amount={totals.openAmount} /> },
  ];
  if (nextPayday) facts.push({ label: t('buckets.detail.until'), value: formatDate(nextPayday) });

  return <FactsCard header={<SegmentedBar segments={segments} />} facts={facts} />;
}
