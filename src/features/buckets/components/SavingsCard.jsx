import { useTranslation } from 'react-i18next';

import Amount from '../../../components/amounts/Amount';
import FactsCard from '../../../components/FactsCard';
import ProgressBar from '../../../components/ProgressBar';
import { getRemainingAmount } from '../../../domain/buckets/bucketRules';
import { roundToWholePercent } from '../../../domain/wholePercent';
import { useFormat } from '../../../hooks/useFormat';

/** The progress of a savings or goal `bucket` that has a target. */
export default function SavingsCard({ bucket }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const remainingAmount = getRemainingAmount(bucket);

  return (
    <FactsCard
      header={<ProgressBar progress={bucket.progressRatio} label={t('buckets.detail.progress')} />}
      facts={[
        {
          label: t('buckets.detail.percent'),
          value: formatPercent(roundToWholePercent(bucket.progressRatio)),
        },
        { label: t('buckets.editor.target'), value: <Amount amount={bucket.target} /> },
        {
          label: t('buckets.detail.remaining'),
          value: remainingAmount === 0 ? t('buckets.detail.reached') : <Amount amount={remainingAmount} />,
        },
      ]}
    />
  );
}
