import { base58 } from '@scure/base';
import { toByteArray } from 'base64-js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

const ID_BYTE_COUNT = 16;

// expo-crypto's own getRandomBytes falls back to Math.random in development builds.
function getRandomBytes(length) {
  return getRandomValues(new Uint8Array(length));
}

export function createCryptoService() {
  return {
    getRandomBytes,

    /** Returns about 22 random letters and digits. */
    createId: () => base58.encode(getRandomBytes(ID_BYTE_COUNT)),

    /** Returns base64 of nonce, ciphertext and tag. All arguments are byte arrays. */
    async encryptAesGcm(plaintext, keyBytes, additionalData) {
      const key = await AESEncryptionKey.import(keyBytes);
      const sealedData = await aesEncryptAsync(plaintext, key, { additionalData });
      return sealedData.combined('base64');
    },

    /** Returns the plaintext bytes of base64 `ciphertext`. Rejects if authentication fails. */
    async decryptAesGcm(ciphertext, keyBytes, additionalData) {
      const key = await AESEncryptionKey.import(keyBytes);
      // On Android, fromCombined accepts only bytes.
      const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
      return aesDecryptAsync(sealedData, key, { additionalData });
    },
  };
}
