const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Returns `enqueueTask(task)`, which runs async tasks one at a time and settles as `task` does. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    const runTask = () => task();
    lastTask = lastTask.then(runTask, runTask);
    return lastTask;
  };
}

/** Calls `onRetry` after a delay that doubles with each `schedule`, until `reset`. */
export function createRetryTimer(onRetry) {
  let delayMs = INITIAL_RETRY_DELAY_MS;
  let timeoutId;

  return {
    schedule() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(onRetry, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
    },

    reset() {
      clearTimeout(timeoutId);
      delayMs = INITIAL_RETRY_DELAY_MS;
    },
  };
}

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
