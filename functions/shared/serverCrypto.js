import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes, randomInt } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function deriveKey(serverSecret, purpose) {
  return Buffer.from(hkdfSync('sha256', serverSecret, '', purpose, KEY_BYTES));
}

export function generateCode(alphabet, length) {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** Returns a hex HMAC of `text`. Each `purpose` has its own key, so hashes can't be correlated. */
export function computeKeyedHash(serverSecret, purpose, text) {
  return createHmac('sha256', deriveKey(serverSecret, purpose)).update(text).digest('hex');
}

/** Returns nonce, tag and ciphertext as one base64 string. Decrypting needs the same `purpose`. */
export function encryptText(serverSecret, purpose, text) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, deriveKey(serverSecret, purpose), nonce);
  const ciphertext = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]).toString('base64');
}

export function decryptText(serverSecret, purpose, encryptedText) {
  const bytes = Buffer.from(encryptedText, 'base64');
  const nonce = bytes.subarray(0, NONCE_BYTES);
  const tag = bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES);
  const ciphertext = bytes.subarray(NONCE_BYTES + TAG_BYTES);

  const key = deriveKey(serverSecret, purpose);
  const decipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES }).setAuthTag(tag);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('utf8');
}
