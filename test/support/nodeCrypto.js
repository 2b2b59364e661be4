import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** 22 hexadecimal characters, as long as a production id. */
const ID_BYTE_COUNT = 11;

/** The crypto service on Node's crypto module. Pass a seeded `generateBytes` for reproducible ids. */
export function createNodeCrypto(generateBytes = randomBytes) {
  return {
    getRandomBytes: (length) => new Uint8Array(generateBytes(length)),

    createId: () => Buffer.from(generateBytes(ID_BYTE_COUNT)).toString('hex'),

    async encryptAesGcm(plaintext, keyBytes, additionalData) {
      const nonce = generateBytes(NONCE_LENGTH);
      const cipher = createCipheriv(ALGORITHM, keyBytes, nonce).setAAD(additionalData);
      return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]).toString(
        'base64',
      );
    },

    async decryptAesGcm(ciphertext, keyBytes, additionalData) {
      const bytes = Buffer.from(ciphertext, 'base64');
      const decipher = createDecipheriv(ALGORITHM, keyBytes, bytes.subarray(0, NONCE_LENGTH));
      decipher.setAAD(additionalData).setAuthTag(bytes.subarray(-TAG_LENGTH));
      const plaintext = decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH));
      return new Uint8Array(Buffer.concat([plaintext, decipher.final()]));
    },
  };
}
