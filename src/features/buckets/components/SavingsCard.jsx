import { useTranslation } from 'react-i18next';

import Amount from '../../../components/amounts/Amount';
import AmountProgress from '../../../components/amounts/AmountProgress';
import FactsCard from '../../../components/FactsCard';
import { useFormat } from '../../../hooks/useFormat';

/** What went into and out of a savings or goal `bucket`, and its progress if it has a target. */
export default function SavingsCard({ bucket }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();

  const progress = bucket.progressRatio !== null && (
    <AmountProgress
      amount={bucket.savedAmount}
      caption={t('buckets.detail.savedOf', { target: formatAmount(bucket.target) })}
      ratio={bucket.progressRatio}
      label={t('buckets.detail.progress')}
    />
  );
  const facts = [
    { label: t('buckets.detail.deposited'), value: <Amount amount={bucket.depositedAmount} /> },
    { label: t('buckets.detail.withdrawn'), value: <Amount amount={bucket.withdrawnAmount} /> },
  ];
  if (bucket.remainingAmount > 0) {
    facts.push({ label: t('buckets.detail.remaining'), value: <Amount amount={bucket.remainingAmount} /> });
  }

  return <FactsCard header={progress} facts={facts} />;
}
