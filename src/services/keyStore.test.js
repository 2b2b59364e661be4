import { createMemorySecureStore } from '../../test/support/memorySecureStore';
import { createKeyStoreService, KEY_LENGTH } from './keyStore';

const key = new Uint8Array(KEY_LENGTH).fill(9);

test('returns a key only for the user and household that stored it', async () => {
  const keyStore = createKeyStoreService(createMemorySecureStore());

  await keyStore.saveKey('alex', 'household-1', key);

  expect(await keyStore.readKey('alex', 'household-1')).toEqual(key);
  expect(await keyStore.readKey('sam', 'household-1')).toBeNull();
  expect(await keyStore.readKey('alex', 'household-2')).toBeNull();
});

test('treats an entry of the wrong length as missing', async () => {
  const keyStore = createKeyStoreService({ getItemAsync: async () => 'AAAA' });

  expect(await keyStore.readKey('alex', 'household-1')).toBeNull();
});

test('reports a failure of SecureStore as keyStoreUnavailable', async () => {
  const keyStore = createKeyStoreService({
    getItemAsync: () => Promise.reject(new Error('Keychain locked')),
  });

  await expect(keyStore.readKey('alex', 'household-1')).rejects.toMatchObject({
    code: 'keyStoreUnavailable',
  });
});
