import { useTranslation } from 'react-i18next';

import { isSavingsKind } from '../../../domain/buckets/bucketKinds';
import { roundToWholePercent } from '../../../domain/wholePercent';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectPayableObligations } from '../../../store/selectors/commitments';
import { selectBucketPlan } from '../../../store/selectors/paychecks';

/** Returns `{ subtitle, isPastDue }` for the row of `bucket`. */
export function useBucketSubtitle(bucket) {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatDueDay, formatPercent } = useFormat();
  const bucketPlan = usePlan(selectBucketPlan);
  const obligation = usePlan((state) => selectPayableObligations(state, bucket.id)[0]);

  function describeBill() {
    if (!obligation) {
      const terms = { amount: formatAmount(bucket.amount), day: formatDueDay(bucket.dueDay) };
      return bucket.essential
        ? t('buckets.list.billTerms', terms)
        : t('buckets.list.flexibleBillTerms', terms);
    }
    const terms = { amount: formatAmount(obligation.unpaidAmount), date: formatDate(obligation.dueDate) };
    return obligation.isPastDue ? t('buckets.list.billPastDue', terms) : t('buckets.list.billDue', terms);
  }

  function describeSavings() {
    const amount = formatAmount(bucket.savedAmount);
    if (!bucket.target) return t('buckets.list.saved', { amount });
    return t('buckets.list.savedOfTarget', {
      amount,
      target: formatAmount(bucket.target),
      percent: formatPercent(roundToWholePercent(bucket.progressRatio)),
    });
  }

  function describeSpending() {
    if (!bucketPlan?.totalsByBucketId.has(bucket.id)) return t('buckets.list.nothingPlanned');
    const { nextPayday } = bucketPlan.paycheck;
    return nextPayday
      ? t('buckets.list.until', { date: formatDate(nextPayday) })
      : t('buckets.list.untilNextPaycheck');
  }

  if (bucket.kind === 'bill') return { subtitle: describeBill(), isPastDue: Boolean(obligation?.isPastDue) };
  return { subtitle: isSavingsKind(bucket.kind) ? describeSavings() : describeSpending(), isPastDue: false };
}
