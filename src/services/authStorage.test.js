/**
 * "browser" selects Firebase's CommonJS wrappers, and "react-native" still selects its phone build of Auth.
 *
 * @jest-environment node
 * @jest-environment-options {"customExportConditions": ["react-native", "browser"]}
 */
import { deleteApp, getApp, initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';

import { createAuthStorage } from './authStorage';

const STORED_USER_JSON = JSON.stringify({
  uid: 'alex',
  emailVerified: true,
  isAnonymous: false,
  stsTokenManager: { refreshToken: 'refresh-token' },
});

const rejectOperation = () => Promise.reject(new Error('disk I/O error'));

/** Resolves with the SDK's client once it reports an auth state. `methods` override those of a healthy storage. */
async function launchAuth(methods) {
  const storage = {
    getItem: async () => STORED_USER_JSON,
    setItem: async () => {},
    removeItem: async () => {},
    ...methods,
  };
  const persistence = getReactNativePersistence(createAuthStorage(storage));
  const auth = initializeAuth(initializeApp({ apiKey: 'test-api-key' }), { persistence });
  await auth.authStateReady();
  return auth;
}

beforeAll(() => {
  jest.useFakeTimers();
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
});

afterEach(() => deleteApp(getApp()));

test.each([
  ['cannot be read', { getItem: rejectOperation }],
  ['is corrupt', { getItem: async () => '{"uid":"al' }],
  ['has no uid', { getItem: async () => '{}' }],
  ['can be neither read nor removed', { getItem: rejectOperation, removeItem: rejectOperation }],
])('starts signed out when the stored user %s', async (_description, methods) => {
  const auth = await launchAuth(methods);

  expect(auth.currentUser).toBeNull();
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
