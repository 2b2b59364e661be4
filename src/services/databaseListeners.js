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
 * Listens to each collection in `startTimes` (name to milliseconds) from that time on. `onDocuments` is
 * called once all listeners have reported and are in sync, so a transaction arrives as one batch. A
 * collection's documents are withheld while its result is unconfirmed, since it may have gaps.
 */
export function watchCollections(firestore, { householdId, startTimes }, onDocuments, onError) {
  const collectionCount = Object.keys(startTimes).length;
  const isConfirmedByCollection = new Map();
  let bufferedDocuments = [];
  let hasServerSnapshot = false;

  function bufferSnapshot(collectionName, snapshot) {
    const isConfirmed = !snapshot.metadata.fromCache;
    isConfirmedByCollection.set(collectionName, isConfirmed);
    if (isConfirmed) hasServerSnapshot = true;

    for (const change of snapshot.docChanges()) {
      if (change.type !== 'removed') bufferedDocuments.push(convertRecordSnapshot(change.doc));
    }
  }

  function flushBuffer() {
    if (!hasServerSnapshot || isConfirmedByCollection.size < collectionCount) return;
    const isConfirmed = (document) => isConfirmedByCollection.get(document.collection);
    const confirmedDocuments = bufferedDocuments.filter(isConfirmed);
    bufferedDocuments = bufferedDocuments.filter((document) => !isConfirmed(document));
    hasServerSnapshot = false;
    onDocuments(confirmedDocuments);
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
