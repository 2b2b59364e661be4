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
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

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
      const sealedBytes = toByteArray(ciphertext);
      const output = await aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), key, { additionalData });
      // Before Android 10, `output` has a zero byte after the plaintext for each byte of the tag.
      return output.subarray(0, sealedBytes.length - NONCE_BYTE_COUNT - TAG_BYTE_COUNT);
    },
  };
}
