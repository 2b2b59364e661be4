import { useTranslation } from 'react-i18next';

import TabTotal from '../../../components/amounts/TabTotal';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectBucketPlan } from '../../../store/selectors/bucketPlan';
import ReadOnlyCountBanner from './ReadOnlyCountBanner';

/** What the current pay period assigned to buckets, and why some are read-only after a lapse. */
export default function BucketsOverview() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const bucketPlan = usePlan(selectBucketPlan);

  const caption = bucketPlan
    ? t('buckets.list.plannedFrom', {
        count: bucketPlan.paycheckCount,
        date: formatDate(bucketPlan.startDate),
      })
    : t('buckets.list.noPaycheck');

  return (
    <>
      <TabTotal amount={bucketPlan?.plannedTotal ?? 0} caption={caption} />
      <ReadOnlyCountBanner />
    </>
  );
}
