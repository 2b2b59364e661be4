import ArchivedBucketsScreen from './screens/ArchivedBucketsScreen';
import BucketDetailScreen from './screens/BucketDetailScreen';
import BucketEditorScreen from './screens/BucketEditorScreen';
import BucketHistoryScreen from './screens/BucketHistoryScreen';
import BucketsScreen from './screens/BucketsScreen';
import WithdrawalScreen from './screens/WithdrawalScreen';

export const bucketsRoutes = [
  { name: 'Buckets', component: BucketsScreen, tab: true },
  { name: 'BucketEditor', component: BucketEditorScreen, presentation: 'flow' },
  { name: 'BucketDetail', component: BucketDetailScreen },
  { name: 'BucketHistory', component: BucketHistoryScreen },
  { name: 'Withdrawal', component: WithdrawalScreen, presentation: 'sheet' },
  { name: 'ArchivedBuckets', component: ArchivedBucketsScreen },
];
