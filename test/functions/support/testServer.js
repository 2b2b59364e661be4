import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { adminAuth, adminFirestore } from '../../../dev/backend/admin';
import { setFakeSubscription } from '../../../dev/fakePurchase';
import { fakePurchaseVerifiers } from '../../../dev/functions/purchaseVerifier';
import { createEmailAddress } from '../../../dev/seed/seedUser';
import { createFunctions } from '../../../functions/createFunctions';
import { DAY_MS } from '../../../functions/shared/durations';

export const WRAPPED_KEY = Buffer.from('wrapped household key').toString('base64');

// Zero is not in the invite alphabet.
export const UNKNOWN_CODE = '000000';

export function getWrongCode(emailCode) {
  return emailCode === '000000' ? '111111' : '000000';
}

/** Creates a password account and returns it as a caller. `authTime` is in seconds. */
export async function createUser({ emailVerified = false } = {}) {
  const email = createEmailAddress();
  const { uid } = await adminAuth.createUser({ email, password: 'original password', emailVerified });
  return { uid, email, authTime: 0 };
}

/**
 * Runs the callables in this process against the emulators, with a manual clock. Each server has its
 * own secret, so its codes and rate limits are isolated from those of other tests.
 */
export function createTestServer() {
  const serverSecret = randomUUID();
  const sentEmails = [];
  let currentTime = Date.now();

  const dependencies = {
    firestore: adminFirestore,
    auth: adminAuth,
    clock: { now: () => currentTime },
    mailer: { sendEmail: async (message) => sentEmails.push(message) },
    getServerSecret: () => serverSecret,
    purchaseVerifiers: fakePurchaseVerifiers,
  };
  const callables = createFunctions(dependencies);

  /** `user` is null for a signed-out caller. */
  function call(name, user, data = {}, headers = {}) {
    const auth = user && { uid: user.uid, token: { auth_time: user.authTime } };
    return callables[name].run({ data, auth, rawRequest: { headers } });
  }

  function advanceClock(durationMs) {
    currentTime += durationMs;
  }

  /** Returns the code that was e-mailed. */
  async function requestCode(email) {
    await call('requestEmailCode', null, { email });
    return sentEmails.at(-1).text.match(/\d{6}/)[0];
  }

  /** Returns the code of an invite that holds `WRAPPED_KEY`. */
  async function issueInvite(user) {
    const { code } = await call('createInvite', user);
    await call('storeInviteKey', user, { code, wrappedKey: WRAPPED_KEY });
    return code;
  }

  function purchasePro(user) {
    const functions = { call: (name, data) => call(name, user, data) };
    return setFakeSubscription(functions, currentTime + 30 * DAY_MS);
  }

  async function createSoloHousehold() {
    const creator = await createUser();
    const { householdId } = await call('createHousehold', creator, { householdId: randomUUID() });
    return { creator, householdId, householdPath: `households/${householdId}` };
  }

  async function createFullHousehold() {
    const household = await createSoloHousehold();
    const partner = await createUser();
    const code = await issueInvite(household.creator);
    await call('joinHousehold', partner, { code });
    return { ...household, partner, code };
  }

  return {
    dependencies,
    sentEmails,
    call,
    advanceClock,
    requestCode,
    issueInvite,
    purchasePro,
    createSoloHousehold,
    createFullHousehold,
  };
}
