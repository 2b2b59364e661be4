import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlan } from '../../../hooks/usePlan';
import { useSession } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';

/** Tells the user that the server refused an edit, unless Sync Status is already showing it. */
export default function RefusalToast() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const isPlanOpen = useSession((state) => state.stage === 'ready');
  const hasRefusal = usePlan((state) => state.outboxEntries.some((entry) => entry.refusal));

  useEffect(() => {
    if (!isPlanOpen || !hasRefusal || navigation.getCurrentRoute()?.name === 'SyncStatus') return;
    const action = { label: t('sync.refusalToast.action'), onPress: () => navigation.navigate('SyncStatus') };
    showToast(t('sync.refusalToast.message'), { tone: 'error', action });
  }, [isPlanOpen, hasRefusal, navigation, showToast, t]);

  return null;
}
