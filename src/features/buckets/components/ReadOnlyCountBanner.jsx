import { useTranslation } from 'react-i18next';

import LapseBanner from '../../../components/pro/LapseBanner';
import { usePlan } from '../../../hooks/usePlan';
import { selectReadOnlyBucketIds } from '../../../store/selectors/entitlement';

/** Counts the buckets beyond the free limits. Renders nothing without any. */
export default function ReadOnlyCountBanner() {
  const { t } = useTranslation();
  const buckets = usePlan((state) => state.records.buckets);
  const readOnlyIds = usePlan(selectReadOnlyBucketIds);
  const count = readOnlyIds.size;
  if (count === 0) return null;

  // Goals have their own limit, so they can be read-only while free buckets remain.
  const areAllGoals = buckets.filter(({ id }) => readOnlyIds.has(id)).every(({ kind }) => kind === 'goal');
  if (areAllGoals) {
    return <LapseBanner feature="goals" message={t('buckets.readOnly.goalSummary', { count })} />;
  }
  return <LapseBanner feature="buckets" message={t('buckets.readOnly.summary', { count })} />;
}
