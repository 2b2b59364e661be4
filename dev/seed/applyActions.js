import { compareStrings, indexById } from '../../src/domain/arrays';

function applyChange(record, { recordId, fields }, { userId, time, receivedAt = time }) {
  return {
    id: recordId,
    createdBy: userId,
    createdAt: time,
    ...record,
    ...fields,
    updatedBy: userId,
    updatedAt: time,
    receivedAt,
    isPending: receivedAt === null,
  };
}

function compareByCreation(left, right) {
  return left.createdAt - right.createdAt || compareStrings(left.id, right.id);
}

/**
 * Returns `records` after `actions`, without encryption or sync. An action is `{ changes, userId, time,
 * receivedAt? }`, with times in milliseconds; a `receivedAt` of `null` leaves it unsent. Untouched
 * collections and records keep their identity, as they do in the store.
 */
export function applyActions(records, actions) {
  const changedCollections = {};
  for (const action of actions) {
    for (const change of action.changes) {
      changedCollections[change.collection] ??= indexById(records[change.collection]);
      const recordsById = changedCollections[change.collection];
      recordsById.set(change.recordId, applyChange(recordsById.get(change.recordId), change, action));
    }
  }

  const nextRecords = { ...records };
  for (const [collection, recordsById] of Object.entries(changedCollections)) {
    nextRecords[collection] = [...recordsById.values()].sort(compareByCreation);
  }
  return nextRecords;
}
