import { useTranslation } from 'react-i18next';

import { isSavingsKind } from '../../../domain/buckets/bucketKinds';
import { roundToWholePercent } from '../../../domain/wholePercent';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectBucketPlan, selectPlannedTotals } from '../../../store/selectors/bucketPlan';
import { selectPayableObligations } from '../../../store/selectors/commitments';

/** Returns `{ subtitle, isPastDue }` for the row of `bucket`. */
export function useBucketSubtitle(bucket) {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatDueDay, formatPercent } = useFormat();
  const nextPayday = usePlan((state) => selectBucketPlan(state)?.nextPayday);
  const totals = usePlan((state) => selectPlannedTotals(state, bucket.id));
  const obligation = usePlan((state) => selectPayableObligations(state, bucket.id)[0]);

  function describeBillTerms() {
    const terms = { amount: formatAmount(bucket.amount), day: formatDueDay(bucket.dueDay) };
    return bucket.essential ? t('buckets.list.billTerms', terms) : t('buckets.list.flexibleBillTerms', terms);
  }

  function describeBill() {
    if (!obligation) return describeBillTerms();

    const terms = { amount: formatAmount(obligation.unpaidAmount), date: formatDate(obligation.dueDate) };
    if (obligation.isPastDue) return t('buckets.list.billPastDue', terms);

    // The row's amount and status are those of the planned month, which may precede `obligation`.
    const plannedObligation = totals?.lines.findLast((line) => line.dueMonth)?.commitment;
    const lastPayment = plannedObligation?.entries.findLast((entry) => entry.kind === 'payment');
    if (lastPayment && plannedObligation.unpaidAmount === 0) {
      return t('buckets.list.billPaid', { date: formatDate(lastPayment.date) });
    }
    const isPartlyPlanned = totals?.openAmount > 0 && totals.openAmount < obligation.unpaidAmount;
    if (!isPartlyPlanned) return t('buckets.list.billDue', terms);
    return obligation.unfundedAmount > 0
      ? t('buckets.list.billToward', terms)
      : t('buckets.list.billFunded', terms);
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
    if (!totals) return t('buckets.list.nothingPlanned');
    return nextPayday
      ? t('buckets.list.until', { date: formatDate(nextPayday) })
      : t('buckets.list.untilNextPaycheck');
  }

  if (bucket.kind === 'bill') return { subtitle: describeBill(), isPastDue: Boolean(obligation?.isPastDue) };
  return { subtitle: isSavingsKind(bucket.kind) ? describeSavings() : describeSpending(), isPastDue: false };
}
