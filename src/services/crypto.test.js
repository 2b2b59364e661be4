import * as ExpoCrypto from 'expo-crypto';

import { createNodeCrypto } from '../../test/support/nodeCrypto';
import { createCryptoService } from './crypto';

const crypto = createCryptoService();
const key = crypto.getRandomBytes(32);
const plaintext = Uint8Array.of(1, 2, 3);
const additionalData = Uint8Array.of(9);

test('creates ids of letters and digits', () => {
  expect(crypto.createId()).toMatch(/^[A-Za-z0-9]{16,22}$/);
});

test('encrypts in the format that the Node implementation decrypts', async () => {
  const ciphertext = await crypto.encryptAesGcm(plaintext, key, additionalData);

  expect(await createNodeCrypto().decryptAesGcm(ciphertext, key, additionalData)).toEqual(plaintext);
});

test('decrypts only with the same additional data', async () => {
  const ciphertext = await crypto.encryptAesGcm(plaintext, key, additionalData);

  await expect(crypto.decryptAesGcm(ciphertext, key, additionalData)).resolves.toEqual(plaintext);
  await expect(crypto.decryptAesGcm(ciphertext, key, Uint8Array.of(8))).rejects.toBeDefined();
});

test('drops the zero bytes that Android 9 appends to the plaintext', async () => {
  const ciphertext = await crypto.encryptAesGcm(plaintext, key, additionalData);
  const paddedOutput = Uint8Array.of(...plaintext, ...new Uint8Array(16));
  jest.spyOn(ExpoCrypto, 'aesDecryptAsync').mockResolvedValueOnce(paddedOutput);

  expect(await crypto.decryptAesGcm(ciphertext, key, additionalData)).toEqual(plaintext);
});
