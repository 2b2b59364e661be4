import { useNavigation } from '@react-navigation/native';

import { usePlan } from '../../hooks/usePlan';
import { selectSyncNotices } from '../../store/selectors/syncStatus';
import SyncBanner from './SyncBanner';

/** The most urgent sync notice as a link to the sync status. Renders nothing while sync is healthy. */
export default function SyncNotice() {
  const navigation = useNavigation();
  const [notice] = usePlan(selectSyncNotices);
  if (!notice) return null;

  return <SyncBanner notice={notice} onPress={() => navigation.navigate('SyncStatus')} />;
}
