import { deriveSubkey } from '../services/secretbox';
import { ServiceError } from '../services/ServiceError';

// AsyncStorage has no error codes: SQLite, iOS and browsers each report a full disk in their own words.
const STORAGE_FULL_PATTERN = /full|space|quota/i;

function getKeyPrefix(userId, householdId) {
  return `sync/${userId}/${householdId}/`;
}

function throwStorageError(error) {
  const code = STORAGE_FULL_PATTERN.test(error.message) ? 'storageFull' : 'storageUnavailable';
  throw new ServiceError(code, { cause: error });
}

async function listKeys(storage, keyPrefix) {
  const keys = await storage.getAllKeys().catch(throwStorageError);
  return keys.filter((key) => key.startsWith(keyPrefix));
}

async function removeKeys(storage, keys) {
  if (keys.length > 0) await storage.multiRemove(keys).catch(throwStorageError);
}

/** Removes one user's cache and outbox of one household. Stop that user's engine first. */
export async function eraseLocalData({ services, userId, householdId }) {
  await removeKeys(services.storage, await listKeys(services.storage, getKeyPrefix(userId, householdId)));
}

/**
 * Named text values of one user and household, encrypted with AES-GCM. The storage key is authenticated,
 * so a value copied to another key fails to decrypt.
 */
export function createLocalStore({ storage, crypto, userId, householdId, householdKey }) {
  const keyPrefix = getKeyPrefix(userId, householdId);
  const encryptionKey = deriveSubkey(householdKey, 'zeroward local store');
  const textEncoder = new TextEncoder();
  let isClosed = false;

  function assertOpen() {
    if (isClosed) throw new ServiceError('storageUnavailable');
  }

  return {
    async listNames(namePrefix) {
      const keys = await listKeys(storage, keyPrefix + namePrefix);
      return keys.map((key) => key.slice(keyPrefix.length));
    },

    /** Resolves with the parsed JSON value, or null if it is missing, corrupt or cannot be read. */
    async readJson(name) {
      const key = keyPrefix + name;
      try {
        const ciphertext = await storage.getItem(key);
        if (ciphertext === null) return null;
        const plaintext = await crypto.decryptAesGcm(ciphertext, encryptionKey, textEncoder.encode(key));
        return JSON.parse(new TextDecoder().decode(plaintext));
      } catch {
        return null;
      }
    },

    async writeText(name, text) {
      const key = keyPrefix + name;
      const plaintext = textEncoder.encode(text);
      const ciphertext = await crypto.encryptAesGcm(plaintext, encryptionKey, textEncoder.encode(key));
      assertOpen();
      await storage.setItem(key, ciphertext).catch(throwStorageError);
    },

    async removeValues(names) {
      assertOpen();
      const keys = names.map((name) => keyPrefix + name);
      await removeKeys(storage, keys);
    },

    /** Rejects all later writes, so that work in progress cannot restore erased data. */
    close() {
      isClosed = true;
    },
  };
}
