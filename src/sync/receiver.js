import { RECORD_COLLECTIONS } from '../domain/collections';
import { decryptDocument } from './documents';
import { createRetryTimer, createTaskQueue, yieldToEventLoop } from './scheduling';

/** A page is parsed in one task: about 10 ms without a JIT. */
const DOWNLOAD_PAGE_SIZE = 100;

/** Payload characters decrypted between yields: about 10 ms without a JIT. */
const SNAPSHOT_BATCH_LENGTH = 12_000;

/** Shorter, because a download triggers garbage collections that add about 20 ms to a batch. */
const DOWNLOAD_BATCH_LENGTH = 6_000;

const START_POSITION = { pageToken: null, documentCount: 0, newestTime: 0 };

/** Downloads the collections that the cache lacks, then keeps `replica` current through listeners. */
export function createReceiver({ context, replica, flushCache, publishState }) {
  const { clock, database, householdId } = context;
  const creationTime = clock.now();
  const enqueueBatch = createTaskQueue();
  const retryTimer = createRetryTimer(connect);
  // 'idle', 'downloading', 'listening' or 'stopped'.
  let status = 'idle';
  let stopListeners;
  // The download's position in the first incomplete collection, from which a retry resumes.
  let position = START_POSITION;

  async function applyDocuments(encryptedDocuments, maxBatchLength) {
    let batchLength = 0;
    for (const document of encryptedDocuments) {
      if (replica.getCache(document.collection).hasVersion(document)) continue;
      if (batchLength > maxBatchLength) {
        await yieldToEventLoop();
        batchLength = 0;
      }
      replica.putDocument(decryptDocument(document, context));
      batchLength += document.payload?.length ?? 0;
    }
  }

  // A listener would deliver the whole history in one snapshot, which the SDK builds without yielding.
  async function downloadCollection(collection, onPage) {
    do {
      const options = { pageSize: DOWNLOAD_PAGE_SIZE, pageToken: position.pageToken };
      const { documents, nextPageToken } = await database.listDocuments(householdId, collection, options);
      await applyDocuments(documents, DOWNLOAD_BATCH_LENGTH);
      await flushCache();
      onPage(documents.length);
      position = {
        pageToken: nextPageToken,
        documentCount: position.documentCount + documents.length,
        newestTime: documents.at(-1)?.updatedAt ?? position.newestTime,
      };
    } while (position.pageToken && status !== 'stopped');
  }

  async function downloadCollections(collections) {
    const counts = await Promise.all(collections.map((name) => database.countDocuments(householdId, name)));
    const totalCount = counts.reduce((sum, count) => sum + count, 0);
    let completedCount = position.documentCount;

    function reportProgress(documentCount) {
      completedCount = Math.min(completedCount + documentCount, totalCount);
      publishState({ progress: { completedCount, totalCount }, listenerError: null });
    }

    reportProgress(0);
    for (const [index, collection] of collections.entries()) {
      if (status === 'stopped') return;
      if (counts[index] > 0) await downloadCollection(collection, reportProgress);
      // A write can commit behind a page that was already read, so the cursor must precede the download.
      const elapsedMs = Math.max(0, clock.now() - creationTime);
      replica.getCache(collection).advanceCursor(position.newestTime - elapsedMs);
      position = START_POSITION;
    }
    await flushCache();
    publishState({ phase: 'ready', progress: null });
  }

  async function applySnapshot(encryptedDocuments) {
    await applyDocuments(encryptedDocuments, SNAPSHOT_BATCH_LENGTH);
    for (const { collection, updatedAt } of encryptedDocuments) {
      replica.getCache(collection).advanceCursor(updatedAt);
    }
    publishState();
    await flushCache();
  }

  function handleSnapshot(encryptedDocuments) {
    retryTimer.reset();
    publishState({ listenerError: null });
    if (encryptedDocuments.length > 0) enqueueBatch(() => applySnapshot(encryptedDocuments));
  }

  function handleError(error) {
    if (status === 'stopped') return;
    if (status === 'listening') stopListeners();
    status = 'idle';
    retryTimer.schedule();
    publishState({ listenerError: error.code ?? 'unknown' });
  }

  /** Does nothing while a download or the listeners are running. */
  async function connect() {
    if (status !== 'idle') return;
    status = 'downloading';
    try {
      const incompleteCollections = replica.listIncompleteCollections();
      if (incompleteCollections.length > 0) await downloadCollections(incompleteCollections);
      if (status === 'stopped') return;

      const startTimes = Object.fromEntries(
        RECORD_COLLECTIONS.map((name) => [name, replica.getCache(name).getListenerStartTime()]),
      );
      stopListeners = database.watchDocuments(householdId, startTimes, handleSnapshot, handleError);
      status = 'listening';
    } catch (error) {
      handleError(error);
    }
  }

  function stop() {
    if (status === 'listening') stopListeners();
    status = 'stopped';
    retryTimer.reset();
  }

  return { connect, stop };
}
