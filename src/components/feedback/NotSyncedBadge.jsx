import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlan } from '../../hooks/usePlan';
import { selectSyncNotices } from '../../store/selectors/syncStatus';
import Badge from '../Badge';

// An online save is normally acknowledged sooner, and a badge that only flashed would make its row jump.
const GRACE_PERIOD_MS = 2000;

/**
 * Marks a record with an unsent edit: `{record.isPending && <NotSyncedBadge />}`. While sync is healthy it
 * appears after a grace period. Set `isImmediate` where it replaces another badge.
 */
export default function NotSyncedBadge({ isImmediate = false, style }) {
  const { t } = useTranslation();
  const isSyncHealthy = usePlan((state) => selectSyncNotices(state).length === 0);
  const [isShown, setIsShown] = useState(isImmediate);
  // Once shown it stays until the edit is acknowledged, even if sync recovers within the grace period.
  if (!isSyncHealthy && !isShown) setIsShown(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsShown(true), GRACE_PERIOD_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isShown) return null;
  return <Badge label={t('common.notSynced')} tone="neutral" icon={CloudOff} style={style} />;
}
