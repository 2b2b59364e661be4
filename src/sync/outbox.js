import { getRecordPath } from './changes';

const OUTBOX_FORMAT_VERSION = 1;
const NAME_PREFIX = 'outbox/';

/**
 * The user's unsent actions, oldest first, each under its own storage key. An entry is
 * `{ id, sequence, savedAt, editTime, changes, refusal }`, where `refusal` is null or an error code.
 * Refusals are not stored, so every launch tries a refused entry once more.
 */
export function createOutbox(localStore, replica) {
  let entries = [];
  let lastSequence = 0;

  function appendEntry(entry) {
    entries = [...entries, entry];
    lastSequence = entry.sequence;
    replica.addPendingEntry(entry);
  }

  // An entry that cannot be read is listed without changes, and stays stored until it is discarded.
  async function readEntry(name) {
    const storedValue = await localStore.readJson(name);
    if (storedValue?.formatVersion === OUTBOX_FORMAT_VERSION) return { ...storedValue.entry, refusal: null };

    const refusal = storedValue ? 'newerFormat' : 'unreadable';
    const id = name.slice(NAME_PREFIX.length);
    return { id, sequence: 0, savedAt: null, editTime: null, changes: [], refusal };
  }

  return {
    getEntries: () => entries,

    async load() {
      const names = await localStore.listNames(NAME_PREFIX);
      const storedEntries = await Promise.all(names.map(readEntry));
      storedEntries.sort((first, second) => first.sequence - second.sequence).forEach(appendEntry);
    },

    async addEntry(action) {
      const entry = { ...action, sequence: lastSequence + 1 };
      const text = JSON.stringify({ formatVersion: OUTBOX_FORMAT_VERSION, entry });
      await localStore.writeText(NAME_PREFIX + entry.id, text);
      appendEntry({ ...entry, refusal: null });
    },

    /** Removes an entry from memory only. Unless it is also erased, the next launch replays it. */
    dequeueEntry(entryId) {
      const entry = entries.find(({ id }) => id === entryId);
      if (!entry) return;
      entries = entries.filter((other) => other !== entry);
      replica.removePendingEntry(entry);
    },

    eraseEntry: (entryId) => localStore.removeValues([NAME_PREFIX + entryId]),

    /** An entry that could not be read has nothing to send, and keeps its refusal. */
    setRefusal(entryId, refusal) {
      const isTarget = (entry) => entry.id === entryId && entry.changes.length > 0;
      entries = entries.map((entry) => (isTarget(entry) ? { ...entry, refusal } : entry));
    },

    /** Returns the oldest entry that is not refused and shares no record with a blocked older entry. */
    findSendableEntry() {
      const blockedPaths = new Set();
      for (const entry of entries) {
        const paths = entry.changes.map(getRecordPath);
        if (!entry.refusal && !paths.some((path) => blockedPaths.has(path))) return entry;
        for (const path of paths) blockedPaths.add(path);
      }
      return null;
    },
  };
}
