import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, collectionGroup, deleteDoc, doc, getDocs, runTransaction } from 'firebase/firestore';

import {
  CREATE_ONLY_COLLECTIONS,
  EDITABLE_COLLECTIONS,
  RECORD_COLLECTIONS,
} from '../../src/domain/collections';
import {
  buildRecordDocument,
  getRecordPath,
  readDocument,
  writeDocument,
  writeOwnRecord,
} from './support/requests';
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
let debtsPath;
let member;
let partner;
let outsider;

beforeAll(connectClients);
afterAll(disconnectClients);

beforeEach(async () => {
  ({ householdPath, member, partner, outsider } = await seedHousehold(ACTIVE_PRO));
  debtsPath = `${householdPath}/debts`;
});

describe.each(RECORD_COLLECTIONS)('%s', (name) => {
  test('allows a member to list the documents of the partner', async () => {
    await writeOwnRecord(partner, `${householdPath}/${name}`);

    const snapshot = await getDocs(collection(member.firestore, householdPath, name));

    expect(snapshot.size).toBe(1);
  });

  test('denies a query by an outsider', async () => {
    await assertFails(getDocs(collection(outsider.firestore, householdPath, name)));
  });

  test('denies creating a document as the partner', async () => {
    const partnerPath = getRecordPath(`${householdPath}/${name}`, partner);

    await assertFails(writeDocument(member, partnerPath, buildRecordDocument(partner)));
  });
});

describe('reading', () => {
  test('allows a get of a document that does not exist yet', async () => {
    await assertSucceeds(readDocument(member, getRecordPath(debtsPath, member)));
  });

  test.each([
    ['an outsider', createClient],
    ['a signed-out client', createSignedOutClient],
  ])('denies a get by %s', async (_, createReader) => {
    await writeOwnRecord(member, debtsPath);

    await assertFails(readDocument(createReader(), getRecordPath(debtsPath, member)));
  });

  test('denies a former member their own document', async () => {
    await writeOwnRecord(member, debtsPath);
    await writeAsServer(householdPath, { memberIds: [partner.uid] });

    await assertFails(readDocument(member, getRecordPath(debtsPath, member)));
  });

  test('denies a query across households', async () => {
    await assertFails(getDocs(collectionGroup(member.firestore, 'debts')));
  });
});

describe('creating', () => {
  test('allows a payload of 200,000 characters', async () => {
    await assertSucceeds(writeOwnRecord(member, debtsPath, { payload: 'a'.repeat(200_000) }));
  });

  test('allows a transaction of 120 documents', async () => {
    const recordIds = Array.from({ length: 120 }, (_, index) => `debt-${index}`);

    const commit = runTransaction(member.firestore, async (transaction) => {
      for (const recordId of recordIds) {
        const recordRef = doc(member.firestore, debtsPath, `${recordId}_${member.uid}`);
        transaction.set(recordRef, buildRecordDocument(member, { recordId }));
      }
    });

    await assertSucceeds(commit);
  });

  test.each([
    ['a payload of 200,001 characters', { payload: 'a'.repeat(200_001) }],
    ['a payload that is not a string', { payload: { name: 'Visa' } }],
    ['a tombstone', { payload: null }],
    ['an extra key', { name: 'Visa' }],
    ['an updatedAt from the client clock', { updatedAt: new Date('2027-01-01') }],
    ['a keyVersion that the household does not have', { keyVersion: 2 }],
    ['a recordId that differs from the document id', { recordId: 'record-2' }],
    ['an ownerId that is not the caller', { ownerId: 'other-user' }],
  ])('denies %s', async (_, overrides) => {
    await assertFails(writeOwnRecord(member, debtsPath, overrides));
  });

  test.each(['recordId', 'ownerId', 'keyVersion', 'updatedAt', 'payload'])(
    'denies a missing %s',
    async (key) => {
      const fields = buildRecordDocument(member);
      delete fields[key];

      await assertFails(writeDocument(member, getRecordPath(debtsPath, member), fields));
    },
  );

  test('denies a recordId that contains the separator', async () => {
    const fields = buildRecordDocument(member, { recordId: 'a_b' });

    await assertFails(writeDocument(member, `${debtsPath}/a_b_${member.uid}`, fields));
  });

  test('denies an outsider', async () => {
    await assertFails(writeOwnRecord(outsider, debtsPath));
  });

  test('denies an unknown collection', async () => {
    await assertFails(writeOwnRecord(member, `${householdPath}/unknown`));
  });
});

describe('updating and deleting', () => {
  test.each(EDITABLE_COLLECTIONS)('allows the owner to update %s', async (name) => {
    await writeOwnRecord(member, `${householdPath}/${name}`);

    await assertSucceeds(writeOwnRecord(member, `${householdPath}/${name}`, { payload: 'edited' }));
  });

  test.each(CREATE_ONLY_COLLECTIONS)('denies the owner an update of %s', async (name) => {
    await writeOwnRecord(member, `${householdPath}/${name}`);

    await assertFails(writeOwnRecord(member, `${householdPath}/${name}`, { payload: 'edited' }));
  });

  test('denies overwriting the document of the partner', async () => {
    await writeOwnRecord(partner, debtsPath);

    await assertFails(writeDocument(member, getRecordPath(debtsPath, partner), buildRecordDocument(partner)));
  });

  test('denies taking ownership of the document of the partner', async () => {
    await writeOwnRecord(partner, debtsPath);

    await assertFails(writeDocument(member, getRecordPath(debtsPath, partner), buildRecordDocument(member)));
  });

  test('denies the owner a delete', async () => {
    await writeOwnRecord(member, debtsPath);

    await assertFails(deleteDoc(doc(member.firestore, getRecordPath(debtsPath, member))));
  });
});
