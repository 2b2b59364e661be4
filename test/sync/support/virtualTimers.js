// A scenario sets thousands of timers. Jest's fake timers spend a turn of the event loop on each, which
// costs about as much as the code under test.

/** A tick that is queued from a microtask runs once the microtask queue is empty. */
async function flushMicrotasks() {
  await Promise.resolve();
  await new Promise((resolve) => process.nextTick(resolve));
}

/** Replaces the global `setTimeout` and `clearTimeout` until `uninstall()`. Only `advanceTime` passes time. */
export function installVirtualTimers() {
  const realTimerFunctions = { setTimeout, clearTimeout };
  let elapsedMs = 0;
  // Sorted by `dueMs`, then by creation.
  let timers = [];

  globalThis.setTimeout = (callback, delayMs) => {
    const timer = { callback, dueMs: elapsedMs + delayMs };
    timers.splice(timers.findLastIndex(({ dueMs }) => dueMs <= timer.dueMs) + 1, 0, timer);
    return timer;
  };
  globalThis.clearTimeout = (clearedTimer) => {
    timers = timers.filter((timer) => timer !== clearedTimer);
  };

  return {
    getElapsedMs: () => elapsedMs,

    async advanceTime(durationMs) {
      const endMs = elapsedMs + durationMs;
      await flushMicrotasks();
      while (timers[0]?.dueMs <= endMs) {
        const { callback, dueMs } = timers.shift();
        elapsedMs = dueMs;
        callback();
        await flushMicrotasks();
      }
      elapsedMs = endMs;
    },

    uninstall: () => Object.assign(globalThis, realTimerFunctions),
  };
}
