import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  initializeFirestore,
  limit,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
} from 'firebase/firestore';

import { convertRecordSnapshot, throwServiceError } from './databaseConversion';
import { watchCollections, watchDocument } from './databaseListeners';

// One retry absorbs contention. The default of five takes 8 seconds to fail offline.
const TRANSACTION_OPTIONS = { maxAttempts: 2 };

export function initializeFirestoreClient(app, { forceLongPolling = false } = {}) {
  return initializeFirestore(app, {
    experimentalForceLongPolling: forceLongPolling,
    // The app has its own cache. By default, the SDK would keep a second copy of a first sync in memory.
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
}

/**
 * The Firestore adapter. An address is `{ collection, recordId, ownerId }`. An encrypted document is
 * its address plus `keyVersion`, `payload` and, once stored, `updatedAt` in milliseconds.
 * Every `watch…` method returns its unsubscribe function.
 */
export function createDatabaseService(firestore) {
  function getCollectionReference(householdId, collectionName) {
    return collection(firestore, 'households', householdId, collectionName);
  }

  function getDocumentReference(householdId, address) {
    const documentId = `${address.recordId}_${address.ownerId}`;
    return doc(getCollectionReference(householdId, address.collection), documentId);
  }

  return {
    watchUser: (userId, onUser, onError) => watchDocument(firestore, `users/${userId}`, onUser, onError),

    watchHousehold: (householdId, onHousehold, onError) =>
      watchDocument(firestore, `households/${householdId}`, onHousehold, onError),

    watchDocuments: (householdId, startTimes, onDocuments, onError) =>
      watchCollections(firestore, { householdId, startTimes }, onDocuments, onError),

    async countDocuments(householdId, collectionName) {
      const reference = getCollectionReference(householdId, collectionName);
      const snapshot = await getCountFromServer(reference).catch(throwServiceError);
      return snapshot.data().count;
    },

    /** Reads a collection oldest first. `nextPageToken` is opaque, and null after the last page. */
    async listDocuments(householdId, collectionName, { pageSize, pageToken }) {
      const constraints = [orderBy('updatedAt'), limit(pageSize)];
      if (pageToken) constraints.push(startAfter(pageToken));
      const pageQuery = query(getCollectionReference(householdId, collectionName), ...constraints);
      const { docs: snapshots } = await getDocsFromServer(pageQuery).catch(throwServiceError);
      return {
        documents: snapshots.map(convertRecordSnapshot),
        nextPageToken: snapshots[pageSize - 1] ?? null,
      };
    },

    async getDocument(householdId, address) {
      const reference = getDocumentReference(householdId, address);
      return convertRecordSnapshot(await getDocFromServer(reference).catch(throwServiceError));
    },

    /**
     * In one transaction, reads `addresses` and writes the documents that `buildWrites` returns.
     * `buildWrites` receives a document or null per address, and runs again if the transaction retries.
     */
    async updateDocuments(householdId, addresses, buildWrites) {
      async function readAndWrite(transaction) {
        const snapshots = await Promise.all(
          addresses.map((address) => transaction.get(getDocumentReference(householdId, address))),
        );
        for (const document of buildWrites(snapshots.map(convertRecordSnapshot))) {
          const fields = { ...document, updatedAt: serverTimestamp() };
          delete fields.collection;
          transaction.set(getDocumentReference(householdId, document), fields);
        }
      }

      await runTransaction(firestore, readAndWrite, TRANSACTION_OPTIONS).catch(throwServiceError);
    },

    /** Resets the SDK's reconnection back-off, which grows to a minute while offline. */
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
