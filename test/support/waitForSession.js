// Node's own timers, which also run under jest.useFakeTimers().
import { setImmediate } from 'node:timers/promises';

function isDownloading({ progress, listenerError }) {
  return progress !== null && listenerError === null;
}

/**
 * Resolves once `stores` have processed everything that the in-memory services have reported. Those use only
 * promises; a large first sync also yields through timers.
 */
export async function waitForSession({ planStore }) {
  do await setImmediate();
  while (isDownloading(planStore.getState().syncState));
}
