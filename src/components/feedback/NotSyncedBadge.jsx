import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import Badge from '../Badge';

/** Marks a record with an unsent edit: `{record.isPending && <NotSyncedBadge />}`. */
export default function NotSyncedBadge({ style }) {
  const { t } = useTranslation();
  return <Badge label={t('common.notSynced')} tone="neutral" icon={CloudOff} style={style} />;
}
