import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/feedback/EmptyState';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import SyncBanner from '../../../components/feedback/SyncBanner';
import ListScreen from '../../../components/layout/ListScreen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePlan } from '../../../hooks/usePlan';
import { selectOutboxEntries, selectSyncNotices } from '../../../store/selectors/syncStatus';
import OutboxRow from '../components/OutboxRow';

export default function SyncStatusScreen() {
  const { t } = useTranslation();
  const entries = usePlan(selectOutboxEntries);
  const notices = usePlan(selectSyncNotices);
  const discardEntry = usePlan((state) => state.discardEntry);
  const [entryIdToDiscard, setEntryIdToDiscard] = useState(null);

  const discard = useAsyncAction(async () => {
    await discardEntry(entryIdToDiscard);
    setEntryIdToDiscard(null);
  });

  function cancelDiscard() {
    discard.clearError();
    setEntryIdToDiscard(null);
  }

  const emptyState =
    notices.length === 0 ? (
      <EmptyState illustration="allClear" title={t('sync.synced.title')} message={t('sync.synced.message')} />
    ) : (
      <EmptyState
        illustration={notices[0].id === 'offline' ? 'offline' : 'error'}
        title={t('sync.nothingWaiting')}
        message={t('sync.synced.message')}
      />
    );

  return (
    <>
      <ListScreen
        header={<ScreenHeader title={t('sync.title')} />}
        sections={entries.length > 0 ? [{ key: 'outbox', title: t('sync.waiting'), data: entries }] : []}
        renderRow={(entry) => <OutboxRow entry={entry} onDiscard={setEntryIdToDiscard} />}
        ListHeaderComponent={
          <>
            {notices.map((notice) => (
              <SyncBanner key={notice.id} notice={notice} />
            ))}
          </>
        }
        ListEmptyComponent={emptyState}
      />
      <ConfirmSheet
        isVisible={entryIdToDiscard !== null}
        title={t('sync.discard.title')}
        message={t('sync.discard.message')}
        confirmLabel={t('sync.discard.confirm')}
        isDestructive
        isLoading={discard.isRunning}
        onConfirm={discard.run}
        onCancel={cancelDiscard}
      >
        <ErrorBanner error={discard.error} />
      </ConfirmSheet>
    </>
  );
}
