import { KEY_LENGTH } from '../src/services/keyStore';

// The rest of the id differs on each run, so that a phone never reuses the cache of an earlier run.
export const DEMO_HOUSEHOLD_ID_PREFIX = 'demo-';
export const DEMO_HOUSEHOLD_KEY = new Uint8Array(KEY_LENGTH).fill(7);

/** Returns a `keyStore` that already holds the demo household's key. */
export function withDemoKey(keyStore) {
  return {
    ...keyStore,
    async readKey(userId, keyId) {
      return keyId.startsWith(DEMO_HOUSEHOLD_ID_PREFIX)
        ? DEMO_HOUSEHOLD_KEY
        : keyStore.readKey(userId, keyId);
    },
  };
}
