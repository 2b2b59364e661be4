import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { usePlan } from '../../../hooks/usePlan';
import { selectOutboxEntries, selectSyncNotices } from '../../../store/selectors/syncStatus';
import SettingsRow from './SettingsRow';

export default function SyncRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [notice] = usePlan(selectSyncNotices);
  const unsentCount = usePlan(selectOutboxEntries).length;

  function describeStatus() {
    if (notice) return t(`sync.notices.${notice.id}.title`, { count: notice.count });
    return unsentCount > 0 ? t('settings.data.unsent', { count: unsentCount }) : t('sync.synced.title');
  }

  return (
    <SettingsRow
      hasChevron
      icon={RefreshCw}
      title={t('sync.title')}
      subtitle={describeStatus()}
      subtitleColor={notice?.tone === 'error' ? 'error' : 'textSecondary'}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
