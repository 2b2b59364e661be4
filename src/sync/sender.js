import { createRetryTimer } from './scheduling';

/** Failures that say nothing about the entry. Any other failure is a refusal of that entry. */
const TRANSIENT_ERROR_CODES = ['unreachable', 'unauthenticated'];

/** Drains `outbox` through `sendEntry`, one entry at a time, while `canSend()` holds. */
export function createSender({ outbox, sendEntry, canSend, publishState }) {
  const retryTimer = createRetryTimer(drainOutbox);
  let isDraining = false;

  async function sendOrRefuseEntry(entry) {
    try {
      await sendEntry(entry);
    } catch (error) {
      if (TRANSIENT_ERROR_CODES.includes(error.code)) throw error;
      outbox.setRefusal(entry.id, error.code ?? 'unknown');
    }
  }

  async function drainOutbox() {
    if (isDraining) return;
    isDraining = true;
    try {
      let entry = outbox.findSendableEntry();
      while (entry && canSend()) {
        await sendOrRefuseEntry(entry);
        retryTimer.reset();
        publishState({ sendError: null });
        entry = outbox.findSendableEntry();
      }
    } catch (error) {
      if (canSend()) retryTimer.schedule();
      publishState({ sendError: error.code });
    } finally {
      isDraining = false;
    }
  }

  return { drainOutbox, cancelRetry: retryTimer.reset };
}
