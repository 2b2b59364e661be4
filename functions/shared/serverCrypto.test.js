import { computeKeyedHash, decryptText, encryptText } from './serverCrypto.js';

test('decrypts what it encrypted', () => {
  expect(decryptText('secret', 'purpose', encryptText('secret', 'purpose', 'text'))).toBe('text');
});

test('encrypts the same text differently each time', () => {
  expect(encryptText('secret', 'purpose', 'text')).not.toBe(encryptText('secret', 'purpose', 'text'));
});

describe.each([
  ['secret', 'other secret', 'purpose'],
  ['purpose', 'secret', 'other purpose'],
])('with another %s', (_, secret, purpose) => {
  test('fails to decrypt', () => {
    const encryptedText = encryptText('secret', 'purpose', 'text');

    expect(() => decryptText(secret, purpose, encryptedText)).toThrow('unable to authenticate data');
  });

  test('computes a different hash', () => {
    expect(computeKeyedHash(secret, purpose, 'text')).not.toBe(computeKeyedHash('secret', 'purpose', 'text'));
  });
});
