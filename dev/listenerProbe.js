/** Subscribes through `watch`, and resolves on its first result or error. */
async function waitForFirstReport(watch, ...args) {
  let unsubscribe;
  await new Promise((resolve) => {
    unsubscribe = watch(...args, resolve, resolve);
  });
  unsubscribe();
}

/**
 * Returns `database` with a further method, `waitForListeners()`, which resolves once the server has confirmed
 * or refused each active listener. The Firestore emulator can omit a write that commits before then.
 *
 * The SDK shares one server listener between identical queries, so a probe subscribes a second time to learn
 * the state of the first subscription.
 */
export function withListenerProbe(database) {
  const activeProbes = new Set();

  /** Keeps `runProbe` active until the returned function is called, which also calls `unsubscribe`. */
  function registerProbe(unsubscribe, runProbe) {
    activeProbes.add(runProbe);
    return () => {
      activeProbes.delete(runProbe);
      unsubscribe();
    };
  }

  function addDocumentProbe(watch) {
    return (id, ...callbacks) => registerProbe(watch(id, ...callbacks), () => waitForFirstReport(watch, id));
  }

  // One subscription per collection, because a combined one also reports a partial reconnection.
  function waitForCollections(householdId, startTimes) {
    return Promise.all(
      Object.entries(startTimes).map(([collection, startTime]) =>
        waitForFirstReport(database.watchDocuments, householdId, { [collection]: startTime }),
      ),
    );
  }

  return {
    ...database,
    watchUser: addDocumentProbe(database.watchUser),
    watchHousehold: addDocumentProbe(database.watchHousehold),
    watchDocuments(householdId, startTimes, ...callbacks) {
      const unsubscribe = database.watchDocuments(householdId, startTimes, ...callbacks);
      return registerProbe(unsubscribe, () => waitForCollections(householdId, startTimes));
    },
    async waitForListeners() {
      await Promise.all([...activeProbes].map((runProbe) => runProbe()));
    },
  };
}
