import { ServiceError } from '../../../src/services/ServiceError';
import { createTaskQueue } from '../../../src/sync/scheduling';

function wrapMethods(service, wrapMethod) {
  return Object.fromEntries(Object.entries(service).map(([name, method]) => [name, wrapMethod(method)]));
}

/**
 * Wraps one device's storage and database so that `passStep()` is awaited before and after every call and
 * before every snapshot. `commitFaults` is a queue of 'refusal' and 'lostAcknowledgement'.
 */
export function createFaultyServices({ storage, database, network, commitFaults, passStep }) {
  function addSteps(method) {
    return async (...args) => {
      await passStep();
      const result = await method(...args);
      await passStep();
      return result;
    };
  }

  function requireConnection(method) {
    return async (...args) => {
      if (!network.isOnline()) throw new ServiceError('unreachable');
      return method(...args);
    };
  }

  async function updateDocuments(householdId, addresses, buildWrites) {
    const fault = commitFaults.shift();
    await database.updateDocuments(householdId, addresses, (documents) => {
      const writes = buildWrites(documents);
      if (fault === 'refusal' && writes.length > 0) throw new ServiceError('permissionDenied');
      return writes;
    });
    if (fault === 'lostAcknowledgement') throw new ServiceError('unreachable');
  }

  // Snapshots keep their order, but may be stale by the time they are delivered.
  function watchDocuments(householdId, startTimes, onDocuments, onError) {
    const enqueueDelivery = createTaskQueue();
    const undeliveredBatches = [];

    async function deliverBatches() {
      while (network.isOnline() && undeliveredBatches.length > 0) {
        await passStep();
        onDocuments(undeliveredBatches.shift());
      }
    }

    function queueBatch(documents) {
      undeliveredBatches.push(documents);
      enqueueDelivery(deliverBatches);
    }

    const unsubscribeNetwork = network.subscribe(() => enqueueDelivery(deliverBatches));
    const stopListeners = database.watchDocuments(householdId, startTimes, queueBatch, onError);
    return () => {
      unsubscribeNetwork();
      stopListeners();
    };
  }

  const requests = wrapMethods({ ...database, updateDocuments }, (method) =>
    addSteps(requireConnection(method)),
  );
  return {
    storage: wrapMethods(storage, addSteps),
    database: { ...requests, watchDocuments, reconnect: database.reconnect },
    network,
  };
}
