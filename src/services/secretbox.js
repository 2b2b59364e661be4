import { fromByteArray, toByteArray } from 'base64-js';
import nacl from 'tweetnacl';

const BASE64_PATTERN = /^[A-Za-z0-9+/]+={0,2}$/;
const { keyLength, nonceLength } = nacl.secretbox;

/** Returns base64 of a fresh nonce followed by the secretbox. `crypto` is the crypto service. */
export function encryptBytes(plaintext, key, crypto) {
  const nonce = crypto.getRandomBytes(nonceLength);
  return fromByteArray(concatenateBytes(nonce, nacl.secretbox(plaintext, nonce, key)));
}

/** Returns null if `ciphertext` is malformed, was modified or was encrypted under another key. */
export function decryptBytes(ciphertext, key) {
  if (ciphertext.length % 4 !== 0 || !BASE64_PATTERN.test(ciphertext)) return null;
  const bytes = toByteArray(ciphertext);
  if (bytes.length < nonceLength) return null;
  return nacl.secretbox.open(bytes.subarray(nonceLength), bytes.subarray(0, nonceLength), key);
}

export function encryptText(text, key, crypto) {
  return encryptBytes(new TextEncoder().encode(text), key, crypto);
}

/** Returns null in the same cases as `decryptBytes`. */
export function decryptText(ciphertext, key) {
  const plaintext = decryptBytes(ciphertext, key);
  return plaintext && new TextDecoder().decode(plaintext);
}

/** Derives an independent key for `purpose` from a random `key`. */
export function deriveSubkey(key, purpose) {
  return nacl.hash(concatenateBytes(key, new TextEncoder().encode(purpose))).slice(0, keyLength);
}

function concatenateBytes(prefix, suffix) {
  const bytes = new Uint8Array(prefix.length + suffix.length);
  bytes.set(prefix);
  bytes.set(suffix, prefix.length);
  return bytes;
}
