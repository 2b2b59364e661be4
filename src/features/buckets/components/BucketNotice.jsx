import Archive from 'lucide-react-native/icons/archive';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import ReadOnlyBanner from './ReadOnlyBanner';

/** Says that `bucket` is archived, read-only or at its target. Renders nothing otherwise. */
export default function BucketNotice({ bucket, isReadOnly }) {
  const { t } = useTranslation();

  if (bucket.archived) {
    return (
      <Banner
        tone="neutral"
        icon={Archive}
        title={t('buckets.detail.archivedTitle')}
        message={t('buckets.detail.archivedMessage')}
      />
    );
  }
  if (isReadOnly) return <ReadOnlyBanner bucket={bucket} />;
  if (bucket.remainingAmount === 0) {
    return <Banner tone="success" icon={PartyPopper} title={t('buckets.detail.reached')} />;
  }
  return null;
}
