import { createNodeCrypto } from '../../test/support/nodeCrypto';
import { decryptText, deriveSubkey, encryptText } from './secretbox';

const crypto = createNodeCrypto();
const key = crypto.getRandomBytes(32);

test.each(['', 'Café 家賃 💜'])('decrypts the text "%s"', (text) => {
  expect(decryptText(encryptText(text, key, crypto), key)).toBe(text);
});

test('uses a fresh nonce for each encryption', () => {
  expect(encryptText('Visa', key, crypto)).not.toBe(encryptText('Visa', key, crypto));
});

test('returns null for another key', () => {
  expect(decryptText(encryptText('Visa', key, crypto), crypto.getRandomBytes(32))).toBeNull();
});

test.each(['', 'abc', 'AAAA', '=AAA', '!'.repeat(80)])(
  'returns null for the ciphertext "%s"',
  (ciphertext) => {
    expect(decryptText(ciphertext, key)).toBeNull();
  },
);

test('derives a different subkey for each purpose', () => {
  expect(deriveSubkey(key, 'cache')).not.toEqual(deriveSubkey(key, 'drafts'));
});
