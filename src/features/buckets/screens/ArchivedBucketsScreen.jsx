import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ArchivedRow from '../../../components/ledger/ArchivedRow';
import ArchiveScreen from '../../../components/ledger/ArchiveScreen';
import { getBucketIcon } from '../../../constants/bucketIcons';
import { usePlan } from '../../../hooks/usePlan';
import { selectArchivedBuckets } from '../../../store/selectors/buckets';
import { useRestoreBucket } from '../hooks/useRestoreBucket';
import { KIND_TEXT_KEYS } from '../kindTextKeys';

function ArchivedBucketRow({ bucket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restoreBucket = useRestoreBucket(bucket);

  return (
    <ArchivedRow
      icon={getBucketIcon(bucket)}
      name={bucket.name}
      description={t(KIND_TEXT_KEYS[bucket.kind].name)}
      onOpen={() => navigation.navigate('BucketDetail', { bucketId: bucket.id })}
      onRestore={restoreBucket}
    />
  );
}

export default function ArchivedBucketsScreen() {
  const { t } = useTranslation();
  const buckets = usePlan(selectArchivedBuckets);

  return (
    <ArchiveScreen
      title={t('buckets.archived.title')}
      description={t('buckets.archived.description')}
      targets={buckets}
      renderRow={(bucket) => <ArchivedBucketRow bucket={bucket} />}
    />
  );
}
