import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  getAuth,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import { fetchMessages } from '../../dev/backend/inbox';
import { LOOPBACK_HOST, PORTS } from '../../dev/ports';
import { PROJECT_ID } from '../../dev/project';
import { createEmailAddress } from '../../dev/seed/seedUser';
import { getOutcome } from './support/outcomes';

const PASSWORD = 'registered before verification';

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** Returns a client SDK connection to the Functions emulator, which delivers e-mail over SMTP. */
function createClient() {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = getAuth(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, LOOPBACK_HOST, PORTS.functions);
  return { auth, call: (name, data) => httpsCallable(functions, name)(data) };
}

async function signInWithCode(client, email) {
  await client.call('requestEmailCode', { email, language: 'fr' });
  const [{ code }] = await fetchMessages(email);
  const { data } = await client.call('verifyEmailCode', { email, code });
  return signInWithCustomToken(client.auth, data.token);
}

function createHousehold(client) {
  return client.call('createHousehold', { householdId: randomUUID() });
}

test('signs in with a code delivered over SMTP', async () => {
  const email = createEmailAddress();

  const { user } = await signInWithCode(createClient(), email);

  expect(user).toMatchObject({ email, emailVerified: true });
});

test('delivers a refusal as a status and details.code', async () => {
  await expect(createHousehold(createClient())).rejects.toMatchObject({
    code: 'functions/unauthenticated',
    details: { code: 'unauthenticated' },
  });
});

describe('after a code verifies an address that had a password', () => {
  const email = createEmailAddress();
  const ownerClient = createClient();

  beforeAll(async () => {
    await createUserWithEmailAndPassword(createClient().auth, email, PASSWORD);
    await signInWithCode(ownerClient, email);
  });

  test('refuses that password', async () => {
    const signIn = signInWithEmailAndPassword(createClient().auth, email, PASSWORD);

    await expect(signIn).rejects.toMatchObject({ code: 'auth/wrong-password' });
  });

  test('accepts the new session', async () => {
    expect(await getOutcome(createHousehold(ownerClient))).toBe('ok');
  });
});
