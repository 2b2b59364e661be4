// A first sync uses the Lite SDK. The full SDK passes each document through its listener pipeline, which takes
// several milliseconds without a JIT compiler, and builds a whole page in one task.

import { collection, getCount, getDocs, limit, orderBy, query, startAfter } from 'firebase/firestore/lite';

import { convertRecordSnapshot, throwServiceError } from './databaseConversion';
import { ServiceError } from './ServiceError';

/** The Lite SDK has no timeout, so a stalled connection would block a first sync indefinitely. */
const REQUEST_TIMEOUT_MS = 30_000;

function awaitResponse(request) {
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    timeoutId = setTimeout(() => reject(new ServiceError('unreachable')), REQUEST_TIMEOUT_MS);
  });
  return Promise.race([request, timeout])
    .catch(throwServiceError)
    .finally(() => clearTimeout(timeoutId));
}

export async function countDocuments(liteFirestore, householdId, collectionName) {
  const reference = collection(liteFirestore, 'households', householdId, collectionName);
  const snapshot = await awaitResponse(getCount(reference));
  return snapshot.data().count;
}

/** Reads a collection oldest first. `nextPageToken` is opaque, and null after the last page. */
export async function listDocuments(liteFirestore, householdId, collectionName, { pageSize, pageToken }) {
  const reference = collection(liteFirestore, 'households', householdId, collectionName);
  const constraints = [orderBy('updatedAt'), limit(pageSize)];
  if (pageToken) constraints.push(startAfter(pageToken));
  const { docs: snapshots } = await awaitResponse(getDocs(query(reference, ...constraints)));
  return {
    documents: snapshots.map(convertRecordSnapshot),
    nextPageToken: snapshots[pageSize - 1] ?? null,
  };
}
