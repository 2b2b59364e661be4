// expo-crypto on Node's Web Crypto. The published mock returns zeroed buffers and no ciphertext.
import { webcrypto } from 'node:crypto';

const IV_LENGTH = 12;

export const getRandomValues = (array) => webcrypto.getRandomValues(array);
export const randomUUID = () => webcrypto.randomUUID();

export const AESEncryptionKey = {
  import: (bytes) => webcrypto.subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']),
};

export const AESSealedData = {
  fromCombined(bytes) {
    if (typeof bytes === 'string') throw new TypeError('On Android, fromCombined accepts only bytes.');
    return {
      combined: async (encoding) => (encoding === 'base64' ? Buffer.from(bytes).toString('base64') : bytes),
    };
  },
};

export async function aesEncryptAsync(plaintext, key, { additionalData } = {}) {
  const iv = getRandomValues(new Uint8Array(IV_LENGTH));
  const ciphertext = await webcrypto.subtle.encrypt({ name: 'AES-GCM', iv, additionalData }, key, plaintext);
  return AESSealedData.fromCombined(new Uint8Array(Buffer.concat([iv, new Uint8Array(ciphertext)])));
}

export async function aesDecryptAsync(sealedData, key, { additionalData } = {}) {
  const bytes = await sealedData.combined();
  const algorithm = { name: 'AES-GCM', iv: bytes.subarray(0, IV_LENGTH), additionalData };
  return new Uint8Array(await webcrypto.subtle.decrypt(algorithm, key, bytes.subarray(IV_LENGTH)));
}
