import { ServiceError } from '../../src/services/ServiceError';

/**
 * One device's database service on a shared `createMemoryServer()`. `network` is that device's
 * `createMemoryNetwork()`, and `getUserId()` returns its signed-in uid or null.
 */
export function createMemoryDatabase({ server, network, getUserId }) {
  const commitFaults = [];

  function authenticateRequest() {
    if (!network.isOnline()) throw new ServiceError('unreachable');
    const userId = getUserId();
    if (!userId) throw new ServiceError('unauthenticated');
    return userId;
  }

  /**
   * Calls `onValue` with each new result of `readValue(userId)`. Like a Firestore listener, it reports
   * asynchronously, is silent offline and ends at its first error.
   */
  function watchValue(readValue, onValue, onError) {
    let isActive = true;
    let previousValue;

    async function reportValue() {
      await Promise.resolve();
      if (!isActive || !network.isOnline()) return;
      let value;
      try {
        value = readValue(authenticateRequest());
      } catch (error) {
        stopWatching();
        onError(error);
        return;
      }
      if (value === previousValue) return;
      previousValue = value;
      onValue(value);
    }

    const unsubscribeFunctions = [server.subscribe(reportValue), network.subscribe(reportValue)];
    function stopWatching() {
      isActive = false;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    }
    return stopWatching;
  }

  function readCollection(householdId, collection) {
    server.assertMember(authenticateRequest(), householdId);
    return server.listDocuments(householdId, collection);
  }

  function readDocument(householdId, address) {
    server.assertReadable(authenticateRequest(), householdId, address);
    return server.getDocument(householdId, address);
  }

  return {
    watchUser: (userId, onUser, onError) => watchValue(() => server.getUser(userId), onUser, onError),

    watchHousehold(householdId, onHousehold, onError) {
      function readHousehold(userId) {
        server.assertMember(userId, householdId);
        return server.getHousehold(householdId);
      }
      return watchValue(readHousehold, onHousehold, onError);
    },

    watchDocuments(householdId, startTimes, onDocuments, onError) {
      const reportedDocuments = new WeakSet();
      let lastBatch;

      function readBatch() {
        const batch = Object.entries(startTimes).flatMap(([collection, startTime]) =>
          readCollection(householdId, collection).filter(
            (document) => document.updatedAt >= startTime && !reportedDocuments.has(document),
          ),
        );
        batch.forEach((document) => reportedDocuments.add(document));
        if (!lastBatch || batch.length > 0) lastBatch = batch;
        return lastBatch;
      }
      return watchValue(readBatch, onDocuments, onError);
    },

    countDocuments: async (householdId, collection) => readCollection(householdId, collection).length,

    async listDocuments(householdId, collection, { pageSize, pageToken }) {
      const listedDocuments = pageToken ?? new WeakSet();
      const documents = readCollection(householdId, collection)
        .filter((document) => !listedDocuments.has(document))
        .slice(0, pageSize);
      documents.forEach((document) => listedDocuments.add(document));
      return { documents, nextPageToken: documents.length === pageSize ? listedDocuments : null };
    },

    getDocument: async (householdId, address) => readDocument(householdId, address),

    async updateDocuments(householdId, addresses, buildWrites) {
      const writes = buildWrites(addresses.map((address) => readDocument(householdId, address)));
      const fault = commitFaults.shift();
      if (fault && !fault.isCommitted) throw new ServiceError(fault.code);

      writes.forEach((document) => server.assertWritable(getUserId(), householdId, document));
      server.writeDocuments(householdId, writes);
      if (fault) throw new ServiceError(fault.code);
    },

    // In-memory listeners have no back-off to reset.
    reconnect: async () => {},

    /** Test control: the next transaction writes nothing and rejects with `code`. */
    refuseNextCommit(code = 'permissionDenied') {
      commitFaults.push({ code, isCommitted: false });
    },

    /** Test control: the next transaction commits, then rejects as unreachable. */
    loseNextAcknowledgement() {
      commitFaults.push({ code: 'unreachable', isCommitted: true });
    },
  };
}
