import { createSelector } from 'reselect';

export const selectOutboxEntries = (state) => state.outboxEntries;

/** What the user should know about sync, most urgent first, as `{ id, tone, count }`. */
export const selectSyncNotices = createSelector(
  [selectOutboxEntries, (state) => state.syncState],
  (outboxEntries, syncState) => {
    const refusedCount = outboxEntries.filter((entry) => entry.refusal).length;
    const { isOnline, storageError, listenerError, sendError, newerFormatCount, unreadableCount } = syncState;
    const isStalled = isOnline && Boolean(listenerError ?? sendError);

    return [
      refusedCount > 0 && { id: 'refused', tone: 'error', count: refusedCount },
      storageError && { id: 'storageFull', tone: 'error' },
      newerFormatCount > 0 && { id: 'newerFormat', tone: 'warning', count: newerFormatCount },
      unreadableCount > 0 && { id: 'unreadable', tone: 'warning', count: unreadableCount },
      isStalled && { id: 'stalled', tone: 'neutral' },
      !isOnline && { id: 'offline', tone: 'neutral' },
    ].filter(Boolean);
  },
);
