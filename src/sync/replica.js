import { RECORD_COLLECTIONS } from '../domain/collections';
import { getRecordPath } from './changes';
import { createCollectionCache } from './collectionCache';
import { ANSWERS_COLLECTION, isCreateOnlyCollection, SYNCED_COLLECTIONS } from './collections';
import { buildEdit } from './edits';
import { createRecordList } from './recordList';
import { buildRecords, mergeDocuments } from './records';

/** The household as this device shows it: cached server documents overlaid with the outbox. */
export function createReplica(localStore, userId) {
  const caches = new Map(SYNCED_COLLECTIONS.map((name) => [name, createCollectionCache(localStore, name)]));
  const recordLists = new Map(RECORD_COLLECTIONS.map((name) => [name, createRecordList()]));
  const pendingEditsByPath = new Map();
  let records = {};

  function getOverlaidDocuments({ collection, recordId }) {
    const documents = caches.get(collection).getDocuments(recordId);
    const pendingEdits = pendingEditsByPath.get(getRecordPath({ collection, recordId }));
    if (!pendingEdits) return documents;

    const ownDocument = documents.find((document) => document.ownerId === userId);
    const edits = [...(ownDocument?.edits ?? []), ...pendingEdits];
    const pendingDocument = {
      ownerId: userId,
      receivedAt: ownDocument?.receivedAt ?? null,
      edits: isCreateOnlyCollection(collection) ? edits.slice(0, 1) : edits,
      isPending: true,
    };
    return [...documents.filter((document) => document !== ownDocument), pendingDocument];
  }

  function rebuildRecord(address) {
    const { collection, recordId } = address;
    if (collection === ANSWERS_COLLECTION) return;
    const rebuiltRecords = buildRecords(collection, recordId, getOverlaidDocuments(address));
    recordLists.get(collection).setRecords(recordId, rebuiltRecords);
  }

  function updatePendingEdits(change, updateEdits) {
    const path = getRecordPath(change);
    const edits = updateEdits(pendingEditsByPath.get(path) ?? []);
    if (edits.length > 0) pendingEditsByPath.set(path, edits);
    else pendingEditsByPath.delete(path);
    rebuildRecord(change);
  }

  return {
    getCache: (collection) => caches.get(collection),

    listIncompleteCollections: () => RECORD_COLLECTIONS.filter((name) => !caches.get(name).isComplete()),

    async load() {
      const loadCollection = async ([collection, cache]) => {
        await cache.load();
        for (const recordId of cache.listRecordIds()) rebuildRecord({ collection, recordId });
      };
      await Promise.all([...caches].map(loadCollection));
    },

    async flush() {
      for (const cache of caches.values()) {
        if (cache.needsFlush()) await cache.flush();
      }
    },

    putDocument(document) {
      caches.get(document.collection).putDocument(document);
      rebuildRecord(document);
    },

    addPendingEntry(entry) {
      for (const change of entry.changes) {
        updatePendingEdits(change, (edits) => [...edits, buildEdit(entry, change)]);
      }
    },

    removePendingEntry(entry) {
      for (const change of entry.changes) {
        updatePendingEdits(change, (edits) => edits.filter((edit) => edit.actionId !== entry.id));
      }
    },

    /** Returns every member's known edits of the record at `{ collection, recordId }`. */
    listEdits: (address) => getOverlaidDocuments(address).flatMap((document) => document.edits),

    /** Returns the record in one member's document alone, or null. */
    getOwnedRecord(address) {
      const documents = getOverlaidDocuments(address).filter(({ ownerId }) => ownerId === address.ownerId);
      return mergeDocuments(address.recordId, documents);
    },

    getRecords() {
      for (const collection of RECORD_COLLECTIONS) {
        const snapshot = recordLists.get(collection).getSnapshot();
        if (records[collection] !== snapshot) records = { ...records, [collection]: snapshot };
      }
      return records;
    },

    /** Returns the numbers of documents that are cached but could not be read. */
    countSkippedDocuments() {
      const counts = { unreadableCount: 0, newerFormatCount: 0 };
      for (const cache of caches.values()) {
        for (const { status } of cache.skippedDocuments) {
          if (status === 'unreadable') counts.unreadableCount += 1;
          if (status === 'newerFormat') counts.newerFormatCount += 1;
        }
      }
      return counts;
    },
  };
}
