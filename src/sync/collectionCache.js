import { mergeEdits } from './edits';
import { createPageStore } from './pageStore';

/** Server timestamps may commit out of order, so a listener starts this long before the cursor. */
export const CURSOR_OVERLAP_MS = 3 * 60_000;

/** A commit's result and a listener's snapshot arrive in either order, so versions merge. */
function mergeVersions(cached, incoming) {
  if (cached?.status !== 'readable' || incoming.status !== 'readable') return incoming;
  const receivedAt = incoming.receivedAt > cached.receivedAt ? incoming.receivedAt : cached.receivedAt;
  return { ...cached, receivedAt, edits: mergeEdits(cached.edits, incoming.edits) };
}

/** The device's copy of one collection's server documents, decrypted in memory and encrypted in storage. */
export function createCollectionCache(localStore, collection) {
  const documentsByRecordId = new Map();
  const skippedDocuments = new Set();
  const getDocuments = (recordId) => documentsByRecordId.get(recordId) ?? [];
  const pageStore = createPageStore(localStore, collection, getDocuments);
  // The newest server timestamp received; null until the collection has been downloaded in full.
  let cursor = null;
  let changeCount = 0;
  let flushedChangeCount = 0;

  function getDocument({ recordId, ownerId }) {
    return getDocuments(recordId).find((document) => document.ownerId === ownerId);
  }

  function setDocument(document, replacedDocument) {
    const otherDocuments = getDocuments(document.recordId).filter((other) => other !== replacedDocument);
    documentsByRecordId.set(document.recordId, otherDocuments.concat(document));
    skippedDocuments.delete(replacedDocument);
    if (document.status !== 'readable') skippedDocuments.add(document);
  }

  return {
    getDocuments,
    skippedDocuments,
    listRecordIds: () => documentsByRecordId.keys(),
    isComplete: () => cursor !== null,
    needsFlush: () => flushedChangeCount < changeCount,

    async flush() {
      const includedChangeCount = changeCount;
      await pageStore.flush(cursor);
      flushedChangeCount = includedChangeCount;
    },

    async load() {
      const storedCache = await pageStore.load();
      if (!storedCache) return;
      cursor = storedCache.cursor;
      for (const document of storedCache.documents) setDocument(document);
    },

    /** Whether this version of an encrypted document is cached already, and so needs no decryption. */
    hasVersion(encryptedDocument) {
      const cached = getDocument(encryptedDocument);
      return cached?.status === 'readable' && cached.receivedAt === encryptedDocument.updatedAt;
    },

    putDocument(document) {
      const cached = getDocument(document);
      setDocument(mergeVersions(cached, document), cached);
      pageStore.markDirty(document.recordId);
      changeCount += 1;
    },

    advanceCursor(serverTime) {
      cursor = Math.max(cursor ?? 0, serverTime);
      changeCount += 1;
    },

    /** Includes documents in a newer format, so that they are read after the app is updated. */
    getListenerStartTime() {
      const newerFormatTimes = [...skippedDocuments]
        .filter((document) => document.status === 'newerFormat')
        .map((document) => document.receivedAt);
      return Math.max(0, Math.min(cursor - CURSOR_OVERLAP_MS, ...newerFormatTimes));
    },
  };
}
