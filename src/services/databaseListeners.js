import { collection, doc, onSnapshot, onSnapshotsInSync, query, Timestamp, where } from 'firebase/firestore';

import { convertError, convertRecordSnapshot, convertSnapshot } from './databaseConversion';

// Without this option, a listener is not told when the server confirms an unchanged result.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/**
 * Calls `onValue({ id, ...fields })`, or `onValue(null)` if the document at `path` does not exist.
 * Snapshots from the SDK's cache are dropped: offline, they report every document as missing.
 */
export function watchDocument(firestore, path, onValue, onError) {
  function handleSnapshot(snapshot) {
    if (snapshot.metadata.fromCache) return;
    const fields = convertSnapshot(snapshot);
    onValue(fields && { id: snapshot.id, ...fields });
  }

  return onSnapshot(doc(firestore, path), LISTEN_OPTIONS, handleSnapshot, (error) =>
    onError(convertError(error)),
  );
}

/**
 * Listens to each collection in `startTimes` (name to milliseconds) from that time on. Calls
 * `onDocuments` once the server has confirmed all of them, so a transaction arrives as one batch.
 */
export function watchCollections(firestore, { householdId, startTimes }, onDocuments, onError) {
  const unconfirmedCollections = new Set(Object.keys(startTimes));
  let bufferedDocuments = [];
  let hasNewSnapshot = false;

  function bufferSnapshot(collectionName, snapshot) {
    hasNewSnapshot = true;
    if (snapshot.metadata.fromCache) unconfirmedCollections.add(collectionName);
    else unconfirmedCollections.delete(collectionName);

    for (const change of snapshot.docChanges()) {
      if (change.type !== 'removed') bufferedDocuments.push(convertRecordSnapshot(change.doc));
    }
  }

  function flushBuffer() {
    if (!hasNewSnapshot || unconfirmedCollections.size > 0) return;
    const documents = bufferedDocuments;
    bufferedDocuments = [];
    hasNewSnapshot = false;
    onDocuments(documents);
  }

  const unsubscribeFunctions = Object.entries(startTimes).map(([collectionName, startTime]) =>
    onSnapshot(
      query(
        collection(firestore, 'households', householdId, collectionName),
        where('updatedAt', '>=', Timestamp.fromMillis(startTime)),
      ),
      LISTEN_OPTIONS,
      (snapshot) => bufferSnapshot(collectionName, snapshot),
      (error) => onError(convertError(error)),
    ),
  );
  unsubscribeFunctions.push(onSnapshotsInSync(firestore, flushBuffer));

  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
