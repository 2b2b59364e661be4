import { useTranslation } from 'react-i18next';

import TabTotal from '../../../components/amounts/TabTotal';
import LapseBanner from '../../../components/pro/LapseBanner';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectBucketPlan } from '../../../store/selectors/bucketPlan';
import { selectReadOnlyBucketIds } from '../../../store/selectors/entitlement';

/** What the current pay period assigned to buckets, and why some are read-only after a lapse. */
export default function BucketsOverview() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const bucketPlan = usePlan(selectBucketPlan);
  const readOnlyCount = usePlan((state) => selectReadOnlyBucketIds(state).size);

  const caption = bucketPlan
    ? t('buckets.list.plannedFrom', {
        count: bucketPlan.paycheckCount,
        date: formatDate(bucketPlan.startDate),
      })
    : t('buckets.list.noPaycheck');

  return (
    <>
      <TabTotal amount={bucketPlan?.plannedTotal ?? 0} caption={caption} />
      {readOnlyCount > 0 && (
        <LapseBanner feature="buckets" message={t('buckets.readOnly.summary', { count: readOnlyCount })} />
      )}
    </>
  );
}
