import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { adminFirestore } from '../../../dev/backend/admin';
import { LOOPBACK_HOST, PORTS } from '../../../dev/ports';
import { PROJECT_ID } from '../../../dev/project';

export const ACTIVE_PRO = { entitlement: 'pro', entitlementExpiresAt: new Date('2200-01-01') };
export const EXPIRED_PRO = { entitlement: 'pro', entitlementExpiresAt: new Date('2020-01-01') };
export const FREE = { entitlement: 'free', entitlementExpiresAt: null };

let environment;
// Shared by the tests of a file, because each client opens its own connection.
let sharedClients;

/** Pass to `beforeAll`. Each test file gets its own users. */
export async function connectClients() {
  // The SDK logs a warning for every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: PORTS.firestore },
  });
  sharedClients = { member: createClient(), partner: createClient(), outsider: createClient() };
}

/** Pass to `afterAll`. */
export async function disconnectClients() {
  await environment.cleanup();
}

/** Returns `{ uid, firestore }` for a new signed-in user. `authTime` is in seconds. */
export function createClient({ uid = randomUUID(), authTime = 0 } = {}) {
  return { uid, firestore: environment.authenticatedContext(uid, { auth_time: authTime }).firestore() };
}

export function createSignedOutClient() {
  return { firestore: environment.unauthenticatedContext().firestore() };
}

export function writeAsServer(path, fields) {
  return adminFirestore.doc(path).set(fields, { merge: true });
}

export async function seedHousehold(tier = FREE) {
  const { member, partner } = sharedClients;
  const householdPath = `households/${randomUUID()}`;
  await writeAsServer(householdPath, { memberIds: [member.uid, partner.uid], keyVersion: 1, ...tier });
  return { householdPath, ...sharedClients };
}
