import { useTranslation } from 'react-i18next';

import Amount from '../../../components/Amount';
import AmountProgress from '../../../components/AmountProgress';
import FactsCard from '../../../components/FactsCard';
import { getRemainingAmount } from '../../../domain/buckets/bucketRules';
import { useFormat } from '../../../hooks/useFormat';

/** The progress of a savings or goal `bucket` that has a target. */
export default function SavingsCard({ bucket }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const remainingAmount = getRemainingAmount(bucket);

  return (
    <FactsCard
      header={
        <AmountProgress
          amount={bucket.savedAmount}
          caption={t('buckets.detail.savedOf', { target: formatAmount(bucket.target) })}
          ratio={bucket.progressRatio}
          label={t('buckets.detail.progress')}
        />
      }
      facts={[
        { label: t('buckets.editor.target'), value: <Amount amount={bucket.target} /> },
        {
          label: t('buckets.detail.remaining'),
          value: remainingAmount === 0 ? t('buckets.detail.reached') : <Amount amount={remainingAmount} />,
        },
      ]}
    />
  );
}
