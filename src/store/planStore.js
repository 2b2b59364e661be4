import { createStore } from 'zustand/vanilla';

import { createEmptyRecords } from '../domain/collections';
import { getLocalDate } from '../domain/localTime';
import { ServiceError } from '../services/ServiceError';
import { INITIAL_SYNC_STATE } from '../sync/statePublisher';
import { createSyncEngine } from '../sync/syncEngine';

async function rejectAsClosed() {
  throw new ServiceError('planClosed');
}

const CLOSED_PLAN_STATE = {
  userId: null,
  household: null,
  records: createEmptyRecords(),
  outboxEntries: [],
  syncState: INITIAL_SYNC_STATE,
  saveChanges: rejectAsClosed,
  sendChanges: rejectAsClosed,
  retryEntry: rejectAsClosed,
  discardEntry: rejectAsClosed,
  fetchAnswer: rejectAsClosed,
};

export function readClockState(clock) {
  const currentTime = clock.now();
  return { currentTime, today: getLocalDate(currentTime) };
}

/** The open plan: its records, their sync status, the actions that write them, and the current date. */
export function createPlanStore(clock) {
  return createStore(() => ({ ...CLOSED_PLAN_STATE, ...readClockState(clock) }));
}

/**
 * Connects a new sync engine to `planStore`. `start()` resolves once the cache is loaded, and `close()` stops
 * the engine and empties the store. `onSyncState` follows each update of the store.
 */
export function connectPlan({ services, planStore, userId, household, householdKey, onSyncState }) {
  const { start, stop, ...actions } = createSyncEngine({
    services,
    userId,
    householdId: household.id,
    householdKey,
    keyVersion: household.keyVersion,
    onChange(state) {
      planStore.setState(state);
      onSyncState(state.syncState);
    },
  });
  planStore.setState({ userId, household, ...actions });

  function close() {
    stop();
    planStore.setState(CLOSED_PLAN_STATE);
  }

  return { householdKey, start, close };
}
