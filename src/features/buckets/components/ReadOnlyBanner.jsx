import { useTranslation } from 'react-i18next';

import LapseBanner from '../../../components/pro/LapseBanner';

/** Explains why `bucket`, which is beyond the free limits, cannot be edited. */
export default function ReadOnlyBanner({ bucket }) {
  const { t } = useTranslation();
  const feature = bucket.kind === 'goal' ? 'goals' : 'buckets';
  return <LapseBanner feature={feature} message={t('buckets.readOnly.message')} />;
}
