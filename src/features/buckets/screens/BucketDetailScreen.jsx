import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import ShowAmountsButton from '../../../components/amounts/ShowAmountsButton';
import EmptyState from '../../../components/feedback/EmptyState';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import HistoryPreview from '../../../components/ledger/HistoryPreview';
import MissingTargetScreen from '../../../components/ledger/MissingTargetScreen';
import TargetOpenItems from '../../../components/ledger/TargetOpenItems';
import { isSavingsKind } from '../../../domain/buckets/bucketKinds';
import { usePlan } from '../../../hooks/usePlan';
import { selectBucket, selectBucketHistory } from '../../../store/selectors/buckets';
import { selectReadOnlyBucketIds } from '../../../store/selectors/entitlement';
import BillFundingCard from '../components/BillFundingCard';
import BucketActions from '../components/BucketActions';
import BucketHistoryRow from '../components/BucketHistoryRow';
import BucketNotice from '../components/BucketNotice';
import BucketTotal from '../components/BucketTotal';
import RecurringSummary from '../components/RecurringSummary';
import SavingsCard from '../components/SavingsCard';
import SpendingCard from '../components/SpendingCard';

export default function BucketDetailScreen({ navigation, route }) {
  const { bucketId } = route.params;
  const { t } = useTranslation();
  const bucket = usePlan((state) => selectBucket(state, bucketId));
  const entries = usePlan((state) => selectBucketHistory(state, bucketId));
  const isReadOnly = usePlan((state) => selectReadOnlyBucketIds(state).has(bucketId));
  if (!bucket) return <MissingTargetScreen />;

  const headerActions = (
    <>
      <ShowAmountsButton />
      {!bucket.archived && !isReadOnly && (
        <IconButton
          icon={Pencil}
          label={t('buckets.edit')}
          onPress={() => navigation.navigate('BucketEditor', { bucketId })}
        />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title={bucket.name} trailing={headerActions} />}>
      <BucketTotal bucket={bucket} />
      <BucketNotice bucket={bucket} isReadOnly={isReadOnly} />
      {bucket.kind === 'bill' && <BillFundingCard bill={bucket} />}
      {bucket.kind === 'spending' && <SpendingCard bucket={bucket} />}
      {isSavingsKind(bucket.kind) && <SavingsCard bucket={bucket} />}
      {bucket.recurring && <RecurringSummary recurring={bucket.recurring} />}
      <BucketActions bucket={bucket} isReadOnly={isReadOnly} />
      <TargetOpenItems targetId={bucketId} />
      {entries.length > 0 ? (
        <HistoryPreview
          title={t('buckets.history.title')}
          rows={entries}
          renderRow={(entry) => <BucketHistoryRow entry={entry} bucket={bucket} />}
          onSeeAll={() => navigation.navigate('BucketHistory', { bucketId })}
        />
      ) : (
        <EmptyState
          isCompact
          illustration="buckets"
          title={t('buckets.history.emptyTitle')}
          message={t('buckets.history.emptyMessage')}
        />
      )}
    </Screen>
  );
}
