import { fromByteArray, toByteArray } from 'base64-js';

import { ServiceError } from './ServiceError';

export const KEY_LENGTH = 32;

// SecureStore accepts only letters, digits, ".", "-" and "_" in an entry name.
function getEntryName(userId, keyId) {
  return `zeroward.key.${userId}.${keyId}`;
}

async function withServiceError(operation) {
  try {
    return await operation();
  } catch (cause) {
    throw new ServiceError('keyStoreUnavailable', { cause });
  }
}

/**
 * Stores keys of `KEY_LENGTH` bytes per user on `secureStore`, which has expo-secure-store's interface.
 * The `keyId` of a household key is the household's id.
 */
export function createKeyStoreService(secureStore) {
  return {
    /** Resolves with `null` if the entry is missing or does not hold a key. */
    readKey: (userId, keyId) =>
      withServiceError(async () => {
        const encodedKey = await secureStore.getItemAsync(getEntryName(userId, keyId));
        const key = toByteArray(encodedKey ?? '');
        return key.length === KEY_LENGTH ? key : null;
      }),

    saveKey: (userId, keyId, key) =>
      withServiceError(() =>
        secureStore.setItemAsync(getEntryName(userId, keyId), fromByteArray(key), {
          // With the default, a launch that finishes after the screen has locked could not read the key.
          keychainAccessible: secureStore.AFTER_FIRST_UNLOCK,
        }),
      ),

    deleteKey: (userId, keyId) =>
      withServiceError(() => secureStore.deleteItemAsync(getEntryName(userId, keyId))),
  };
}
