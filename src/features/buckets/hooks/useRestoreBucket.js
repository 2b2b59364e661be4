import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { buildRestoreBucketChanges } from '../../../domain/buckets/bucketChanges';
import { MAX_BUCKET_COUNT } from '../../../domain/limits';
import { usePlan } from '../../../hooks/usePlan';
import { useRestoreTarget } from '../../../hooks/useRestoreTarget';
import { useToast } from '../../../hooks/useToast';
import { selectExceededFreeLimit, selectIsBucketLimitReached } from '../../../store/selectors/limits';

/** Returns a function that restores `bucket`, or shows the Paywall if that would exceed a free limit. */
export function useRestoreBucket(bucket) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const restoreTarget = useRestoreTarget();
  const isLimitReached = usePlan(selectIsBucketLimitReached);
  const exceededLimit = usePlan((state) => selectExceededFreeLimit(state, { ...bucket, archived: false }));

  return function restoreBucket() {
    if (isLimitReached) {
      showToast(t('buckets.limits.reached', { max: MAX_BUCKET_COUNT }), { tone: 'error' });
    } else if (exceededLimit) {
      navigation.navigate('Paywall', { feature: exceededLimit });
    } else {
      restoreTarget(bucket, buildRestoreBucketChanges(bucket.id));
    }
  };
}
