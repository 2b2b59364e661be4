import { ServiceError } from '../services/ServiceError';
import { buildAction } from './buildAction';
import { ANSWERS_COLLECTION } from './collections';
import { commitEntry } from './commitEntry';
import { decryptDocument } from './documents';
import { createLocalStore } from './localStore';
import { createOutbox } from './outbox';
import { createReceiver } from './receiver';
import { createReplica } from './replica';
import { createTaskQueue } from './scheduling';
import { createSender } from './sender';
import { createStatePublisher } from './statePublisher';

/**
 * Keeps one member's copy of one household in sync, and reports it through
 * `onChange({ records, outboxEntries, syncState })`. An engine starts once. See docs/sync.md.
 */
export function createSyncEngine({ services, userId, householdId, householdKey, keyVersion, onChange }) {
  const { clock, crypto, database, network, storage } = services;
  const context = { clock, crypto, database, storage, userId, householdId, householdKey, keyVersion };
  // Null until the network service first reports.
  let isOnline = null;
  let isStopped = false;
  let lastSavedAt = 0;
  let unsubscribeNetwork;

  const localStore = createLocalStore(context);
  const replica = createReplica(localStore, userId);
  const outbox = createOutbox(localStore, replica);
  const publishState = createStatePublisher({ replica, outbox, onChange: reportChange });
  const canSend = () => isOnline && !isStopped;
  const sender = createSender({ outbox, sendEntry, canSend, publishState });
  const receiver = createReceiver({ context, replica, flushCache, publishState });
  // Each action is stamped from the result of the previous one, and the first from the loaded cache.
  const enqueueTask = createTaskQueue();

  function reportChange(state) {
    if (!isStopped) onChange(state);
  }

  /** Resolves with whether the cache was written. After a failure the engine works from memory. */
  async function flushCache() {
    try {
      await replica.flush();
    } catch (error) {
      publishState({ storageError: error.code ?? 'storageUnavailable' });
      return false;
    }
    publishState({ storageError: null });
    return true;
  }

  function reportStorageError(error) {
    publishState({ storageError: error.code });
  }

  async function sendEntry(entry) {
    const documents = await commitEntry(entry, context);
    documents.forEach(replica.putDocument);
    // The commit resolves before the listener reports it, so the entry stays stored until the cache has it.
    const isCached = await flushCache();
    if (isCached) await outbox.eraseEntry(entry.id).catch(reportStorageError);
    outbox.dequeueEntry(entry.id);
  }

  function stampChanges(changes) {
    // Strictly increasing, so this device's actions keep their order if its clock is set back.
    lastSavedAt = Math.max(clock.now(), lastSavedAt + 1);
    return buildAction(changes, { id: crypto.createId(), savedAt: lastSavedAt, replica });
  }

  async function handleNetworkChange(isNowOnline) {
    const isInitialReport = isOnline === null;
    isOnline = isNowOnline;
    sender.cancelRetry();
    publishState({ isOnline });
    if (!isOnline) return;

    sender.drainOutbox();
    if (!isInitialReport) await database.reconnect();
    receiver.connect();
  }

  async function loadLocalData() {
    await replica.load();
    await outbox.load().catch(reportStorageError);
    publishState({ phase: replica.listIncompleteCollections().length > 0 ? 'firstSync' : 'ready' });
  }

  function assertOnline() {
    if (isOnline === false) throw new ServiceError('unreachable');
  }

  async function downloadAnswer(address) {
    assertOnline();
    const encryptedDocument = await database.getDocument(householdId, address);
    if (!encryptedDocument) return;
    const document = decryptDocument(encryptedDocument, context);
    if (['unreadable', 'newerFormat'].includes(document.status)) throw new ServiceError(document.status);
    replica.putDocument(document);
    await flushCache();
  }

  return {
    /** Resolves once the cache and outbox are loaded. It never waits for the network. */
    async start() {
      await enqueueTask(loadLocalData);
      if (!isStopped) unsubscribeNetwork = network.subscribe(handleNetworkChange);
    },

    /** After this call the engine neither calls `onChange` nor writes to storage. */
    stop() {
      isStopped = true;
      unsubscribeNetwork?.();
      sender.cancelRetry();
      receiver.stop();
      localStore.close();
    },

    /** Queues one user action. Resolves once it is stored on the device and visible in `records`. */
    async saveChanges(changes) {
      if (changes.length === 0) return;
      await enqueueTask(() => outbox.addEntry(stampChanges(changes)));
      publishState();
      sender.drainOutbox();
    },

    /** Commits one user action without queueing it. Rejects if it is refused or the device is offline. */
    async sendChanges(changes) {
      assertOnline();
      await sendEntry(await enqueueTask(() => stampChanges(changes)));
      publishState();
    },

    async retryEntry(entryId) {
      outbox.setRefusal(entryId, null);
      publishState();
      await sender.drainOutbox();
    },

    async discardEntry(entryId) {
      await outbox.eraseEntry(entryId);
      outbox.dequeueEntry(entryId);
      publishState({ sendError: null });
      sender.drainOutbox();
    },

    /**
     * Resolves with the answer of `ownerId` as a record, or null if there is none. Without a connection it
     * uses the cache and outbox. Rejects with code 'permissionDenied' for a partner's unrevealed answer.
     */
    async fetchAnswer(questionId, ownerId) {
      const address = { collection: ANSWERS_COLLECTION, recordId: questionId, ownerId };
      try {
        await downloadAnswer(address);
      } catch (error) {
        if (error.code !== 'unreachable' || !replica.getOwnedRecord(address)) throw error;
      }
      return replica.getOwnedRecord(address);
    },
  };
}
