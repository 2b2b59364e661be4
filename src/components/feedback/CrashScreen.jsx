import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import Screen from '../layout/Screen';
import EmptyState from './EmptyState';

/** The fallback of `ErrorBoundary`. It reads no store, since a store may be the cause of the error. */
export default function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  useAnnouncement(t('common.crash.title'));

  return (
    <Screen>
      <EmptyState
        illustration="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.actions.retry'), icon: RotateCcw, onPress: onRetry }}
      />
    </Screen>
  );
}
