/**
 * - `phase`: 'loading' (reading the cache), 'firstSync' (the cache is incomplete) or 'ready'.
 * - `progress`: `{ completedCount, totalCount }` in documents once a first sync has begun, else null.
 * - `storageError`, `listenerError`, `sendError`: null or a ServiceError code, cleared on recovery.
 */
export const INITIAL_SYNC_STATE = {
  phase: 'loading',
  progress: null,
  isOnline: true,
  unreadableCount: 0,
  newerFormatCount: 0,
  storageError: null,
  listenerError: null,
  sendError: null,
};

/** Returns `current` itself if `updates` changes none of its values. */
function applyUpdates(current, updates) {
  const isUnchanged = Object.entries(updates).every(([name, value]) => current[name] === value);
  return isUnchanged ? current : { ...current, ...updates };
}

/** Returns `publishState(syncStateUpdates)`, which calls `onChange` if any published value changed. */
export function createStatePublisher({ replica, outbox, onChange }) {
  let state = { records: replica.getRecords(), outboxEntries: [], syncState: INITIAL_SYNC_STATE };

  return function publishState(syncStateUpdates) {
    const syncState = applyUpdates(state.syncState, {
      ...syncStateUpdates,
      ...replica.countSkippedDocuments(),
    });
    // Balances derived from part of the history would be wrong, so records wait for the last page.
    const records = syncState.phase === 'ready' ? replica.getRecords() : state.records;
    const nextState = applyUpdates(state, { records, outboxEntries: outbox.getEntries(), syncState });
    if (nextState === state) return;
    state = nextState;
    onChange(state);
  };
}
