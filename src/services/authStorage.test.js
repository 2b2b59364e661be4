/**
 * "browser" selects Firebase's CommonJS wrappers, and "react-native" still selects its phone build of Auth.
 *
 * @jest-environment node
 * @jest-environment-options {"customExportConditions": ["react-native", "browser"]}
 */
import { deleteApp, getApp, initializeApp } from 'firebase/app';
import { getReactNativePersistence, signInWithCustomToken } from 'firebase/auth';

import { createMemoryStorage } from '../../test/support/memoryStorage';
import { initializeAuthClient } from './auth';
import { createAuthStorage } from './authStorage';

const STORED_USER = {
  uid: 'alex',
  emailVerified: true,
  isAnonymous: false,
  stsTokenManager: { refreshToken: 'refresh-token' },
};

const rejectOperation = () => Promise.reject(new Error('disk I/O error'));
const createUserReader = (fields) => async () => JSON.stringify({ ...STORED_USER, ...fields });

/** Resolves with the SDK's client once it reports an auth state. `methods` override those of a healthy storage. */
async function launchAuth(methods) {
  const storage = {
    getItem: createUserReader(),
    setItem: async () => {},
    removeItem: async () => {},
    ...methods,
  };
  const persistence = getReactNativePersistence(createAuthStorage(storage));
  const auth = initializeAuthClient(initializeApp({ apiKey: 'test-api-key' }), persistence);
  await auth.authStateReady();
  return auth;
}

// The SDK leaves its 30-second timeout running after a failed request, which would keep Jest from exiting.
beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
});

afterEach(() => deleteApp(getApp()));

test.each([
  ['cannot be read', { getItem: rejectOperation }],
  ['is corrupt', { getItem: async () => '{"uid":"al' }],
  ['has no uid', { getItem: async () => '{}' }],
  ['has no tokens', { getItem: createUserReader({ stsTokenManager: null }) }],
  ['has a field of the wrong type', { getItem: createUserReader({ emailVerified: 'yes' }) }],
  ['can be neither read nor removed', { getItem: rejectOperation, removeItem: rejectOperation }],
])('starts signed out when the stored user %s', async (_description, methods) => {
  const auth = await launchAuth(methods);

  expect(auth.currentUser).toBeNull();
});

test('stays signed out at the launch after one that could not read the stored user', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('firebase:authUser:test-api-key:[DEFAULT]', JSON.stringify(STORED_USER));
  await launchAuth({ ...storage, getItem: rejectOperation });
  await deleteApp(getApp());

  const auth = await launchAuth(storage);

  expect(auth.currentUser).toBeNull();
});

test('stores the user who signs in after a malformed one', async () => {
  const setItem = jest.fn().mockResolvedValue();
  const auth = await launchAuth({ getItem: createUserReader({ stsTokenManager: null }), setItem });
  const tokens = { idToken: 'id-token', refreshToken: 'refresh-token', expiresIn: '3600' };
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce({ ok: true, json: async () => tokens })
    .mockResolvedValueOnce({ ok: true, json: async () => ({ users: [{ localId: 'sam' }] }) });

  await signInWithCustomToken(auth, 'custom-token');

  const [, storedJson] = setItem.mock.lastCall;
  expect(JSON.parse(storedJson)).toMatchObject({ uid: 'sam' });
});

test('leaves a valid user in storage throughout the launch', async () => {
  const removeItem = jest.fn().mockResolvedValue();

  await launchAuth({ removeItem });

  expect(removeItem).not.toHaveBeenCalledWith(expect.stringContaining('authUser'));
});

test('stays signed in when the stored user cannot be rewritten', async () => {
  const auth = await launchAuth({ setItem: rejectOperation });

  expect(auth.currentUser.uid).toBe('alex');
});

test('starts signed out when an expired user cannot be removed', async () => {
  const refusal = { ok: false, json: async () => ({ error: { message: 'TOKEN_EXPIRED' } }) };
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(refusal);

  const auth = await launchAuth({ removeItem: rejectOperation });

  expect(auth.currentUser).toBeNull();
});
