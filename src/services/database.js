import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  initializeFirestore,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';

import { convertRecordSnapshot, throwServiceError } from './databaseConversion';
import { countDocuments, listDocuments } from './databaseDownload';
import { watchCollections, watchDocument } from './databaseListeners';

// One retry absorbs contention. The default of five takes 8 seconds to fail offline.
const TRANSACTION_OPTIONS = { maxAttempts: 2 };

export function initializeFirestoreClients(app, { forceLongPolling = false } = {}) {
  return {
    firestore: initializeFirestore(app, { experimentalForceLongPolling: forceLongPolling }),
    liteFirestore: getLiteFirestore(app),
  };
}

/**
 * The Firestore adapter. An address is `{ collection, recordId, ownerId }`. An encrypted document is
 * its address plus `keyVersion`, `payload` and, once stored, `updatedAt` in milliseconds.
 * Every `watch…` method returns its unsubscribe function.
 */
export function createDatabaseService({ firestore, liteFirestore }) {
  function getDocumentReference(householdId, address) {
    const documentId = `${address.recordId}_${address.ownerId}`;
    return doc(firestore, 'households', householdId, address.collection, documentId);
  }

  return {
    watchUser: (userId, onUser, onError) => watchDocument(firestore, `users/${userId}`, onUser, onError),

    watchHousehold: (householdId, onHousehold, onError) =>
      watchDocument(firestore, `households/${householdId}`, onHousehold, onError),

    watchDocuments: (householdId, startTimes, onDocuments, onError) =>
      watchCollections(firestore, { householdId, startTimes }, onDocuments, onError),

    countDocuments: (householdId, collectionName) =>
      countDocuments(liteFirestore, householdId, collectionName),

    listDocuments: (householdId, collectionName, options) =>
      listDocuments(liteFirestore, householdId, collectionName, options),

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
