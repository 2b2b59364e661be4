import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { arrayUnion, collection, deleteDoc, doc, getDocs, updateDoc } from 'firebase/firestore';

import { getRecordPath, readDocument, writeDocument, writeOwnRecord } from './support/requests';
import {
  ACTIVE_PRO,
  connectClients,
  createClient,
  createSignedOutClient,
  disconnectClients,
  seedHousehold,
  writeAsServer,
} from './support/rulesEnvironment';

let householdPath;
let member;
let outsider;

beforeAll(connectClients);
afterAll(disconnectClients);

beforeEach(async () => {
  ({ householdPath, member, outsider } = await seedHousehold());
});

describe('users', () => {
  let user;

  beforeEach(() => {
    user = createClient();
  });

  test('allows a user to read their document before it exists', async () => {
    await assertSucceeds(readDocument(user, `users/${user.uid}`));
  });

  test('denies a read by another user', async () => {
    await assertFails(readDocument(member, `users/${user.uid}`));
  });

  test('denies a read by a signed-out client', async () => {
    await assertFails(readDocument(createSignedOutClient(), `users/${user.uid}`));
  });

  test('denies creating the document with a householdId', async () => {
    await assertFails(writeDocument(user, `users/${user.uid}`, { householdId: 'other' }));
  });

  test('denies updating householdId', async () => {
    await writeAsServer(`users/${user.uid}`, { householdId: null });

    await assertFails(writeDocument(user, `users/${user.uid}`, { householdId: 'other' }));
  });
});

describe('households', () => {
  test('allows a read by a member', async () => {
    await assertSucceeds(readDocument(member, householdPath));
  });

  test('denies a read by an outsider', async () => {
    await assertFails(readDocument(outsider, householdPath));
  });

  test.each([
    ['memberIds', []],
    ['entitlement', 'pro'],
    ['entitlementExpiresAt', ACTIVE_PRO.entitlementExpiresAt],
    ['keyVersion', 2],
  ])('denies a member an update of %s', async (field, value) => {
    await assertFails(updateDoc(doc(member.firestore, householdPath), { [field]: value }));
  });

  test('denies an outsider adding themselves to memberIds', async () => {
    const { firestore, uid } = outsider;

    await assertFails(updateDoc(doc(firestore, householdPath), { memberIds: arrayUnion(uid) }));
  });

  test('denies a create', async () => {
    const fields = { memberIds: [member.uid], ...ACTIVE_PRO };

    await assertFails(writeDocument(member, `households/${member.uid}`, fields));
  });

  test('denies a delete', async () => {
    await assertFails(deleteDoc(doc(member.firestore, householdPath)));
  });
});

test.each(['users', 'households'])('denies listing %s', async (name) => {
  await assertFails(getDocs(collection(member.firestore, name)));
});

describe.each(['invites', 'inviteKeys'])('%s', (name) => {
  test('denies a read by a member', async () => {
    await assertFails(readDocument(member, getRecordPath(`${householdPath}/${name}`, member)));
  });

  test('denies a write by a member', async () => {
    await assertFails(writeOwnRecord(member, `${householdPath}/${name}`));
  });
});

describe.each(['emailCodes', 'rateLimits', 'purchases'])('%s', (name) => {
  test('denies a read', async () => {
    await assertFails(readDocument(member, `${name}/${member.uid}`));
  });

  test('denies a write', async () => {
    await assertFails(writeDocument(member, `${name}/${member.uid}`, { ownerId: member.uid }));
  });
});
