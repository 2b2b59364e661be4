import MissingTargetScreen from '../../../components/ledger/MissingTargetScreen';
import MonthlyHistoryScreen from '../../../components/ledger/MonthlyHistoryScreen';
import { usePlan } from '../../../hooks/usePlan';
import { selectBucket, selectBucketHistory } from '../../../store/selectors/buckets';
import BucketHistoryRow from '../components/BucketHistoryRow';

export default function BucketHistoryScreen({ route }) {
  const bucket = usePlan((state) => selectBucket(state, route.params.bucketId));
  const entries = usePlan((state) => selectBucketHistory(state, route.params.bucketId));
  if (!bucket) return <MissingTargetScreen />;

  return (
    <MonthlyHistoryScreen
      title={bucket.name}
      rows={entries}
      renderRow={(entry) => <BucketHistoryRow entry={entry} bucket={bucket} />}
    />
  );
}
