import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, getDoc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { adminFirestore } from '../../../dev/backend/admin';
import { LOOPBACK_HOST, PORTS } from '../../../dev/ports';
import { PROJECT_ID } from '../../../dev/project';

export const ACTIVE_PRO = { entitlement: 'pro', entitlementExpiresAt: new Date('2200-01-01') };
export const EXPIRED_PRO = { entitlement: 'pro', entitlementExpiresAt: new Date('2020-01-01') };
export const FREE = { entitlement: 'free', entitlementExpiresAt: null };

let environment;

beforeAll(async () => {
  // The SDK logs a warning for every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: PORTS.firestore },
  });
});

afterAll(() => environment.cleanup());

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

export function readDocument(client, path) {
  return getDoc(doc(client.firestore, path));
}

export function writeDocument(client, path, fields) {
  return setDoc(doc(client.firestore, path), fields);
}

export async function seedHousehold(tier = FREE) {
  const member = createClient();
  const partner = createClient();
  const householdPath = `households/${randomUUID()}`;
  await writeAsServer(householdPath, { memberIds: [member.uid, partner.uid], keyVersion: 1, ...tier });
  return { householdPath, member, partner };
}

export function buildRecordDocument(owner, overrides) {
  return {
    recordId: 'record-1',
    ownerId: owner.uid,
    keyVersion: 1,
    updatedAt: serverTimestamp(),
    payload: 'ciphertext',
    ...overrides,
  };
}

export function getRecordPath(collectionPath, owner) {
  return `${collectionPath}/record-1_${owner.uid}`;
}

export function writeOwnRecord(client, collectionPath, overrides) {
  return writeDocument(client, getRecordPath(collectionPath, client), buildRecordDocument(client, overrides));
}
