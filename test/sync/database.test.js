import { EventEmitter, on } from 'node:events';

import { disableNetwork, doc, getDoc } from 'firebase/firestore';

import { adminFirestore } from '../../dev/backend/admin';
import { createDatabaseService } from '../../src/services/database';
import { connectFirestore, createEmulatorBackend, disconnectClients } from './support/emulatorBackend';

afterAll(disconnectClients);

/** Starts a listener and returns a function that resolves with its next value or error. */
function queueReports(startListener) {
  const emitter = new EventEmitter();
  const reports = on(emitter, 'report');
  const emitReport = (report) => emitter.emit('report', report);
  startListener(emitReport, emitReport);
  return async () => (await reports.next()).value[0];
}

async function connectMember(householdFields) {
  const { householdId, memberIds, connectDatabase } = await createEmulatorBackend(householdFields);
  const [userId] = memberIds;
  const { firestore, liteFirestore } = connectFirestore(userId);
  const database = createDatabaseService({ firestore, liteFirestore });

  /** Each path is `{collection}/{recordId}`. */
  function writeDocuments(...paths) {
    const documents = paths.map((path) => {
      const [collection, recordId] = path.split('/');
      return { collection, recordId, ownerId: userId, keyVersion: 1, payload: 'ciphertext' };
    });
    return database.updateDocuments(householdId, documents, () => documents);
  }

  const watchDocuments = (startTimes) =>
    queueReports((onDocuments, onError) =>
      database.watchDocuments(householdId, startTimes, onDocuments, onError),
    );

  return { householdId, userId, firestore, database, connectDatabase, writeDocuments, watchDocuments };
}

const listRecordIds = (documents) => documents.map((document) => document.recordId);

describe('watchUser', () => {
  test('reports null for a user without a document', async () => {
    const { database, userId } = await connectMember();

    const getNextReport = queueReports((onUser, onError) => database.watchUser(userId, onUser, onError));

    expect(await getNextReport()).toBeNull();
  });

  test('reports nothing offline, and the document after reconnecting', async () => {
    const { database, firestore, userId, householdId } = await connectMember();
    await adminFirestore.doc(`users/${userId}`).set({ householdId });
    await disableNetwork(firestore);
    const getNextReport = queueReports((onUser, onError) => database.watchUser(userId, onUser, onError));
    await expect(getDoc(doc(firestore, 'users', userId))).rejects.toMatchObject({ code: 'unavailable' });

    await database.reconnect();

    expect(await getNextReport()).toEqual({ id: userId, householdId });
  });
});

describe('watchHousehold', () => {
  const watchHousehold = (database, householdId) =>
    queueReports((onHousehold, onError) => database.watchHousehold(householdId, onHousehold, onError));

  test('converts timestamps to milliseconds', async () => {
    const { database, householdId } = await connectMember({ entitlementExpiresAt: new Date(1_234_567) });

    const getNextReport = watchHousehold(database, householdId);

    expect(await getNextReport()).toMatchObject({ id: householdId, entitlementExpiresAt: 1_234_567 });
  });

  test('reports permissionDenied to an outsider', async () => {
    const { connectDatabase, householdId } = await connectMember();

    const getNextReport = watchHousehold(connectDatabase('outsider'), householdId);

    expect(await getNextReport()).toMatchObject({ code: 'permissionDenied' });
  });
});

describe('watchDocuments', () => {
  test('delivers a transaction across collections as one batch', async () => {
    const { watchDocuments, writeDocuments } = await connectMember();
    const getNextBatch = watchDocuments({ debts: 0, balanceUpdates: 0 });
    await getNextBatch();

    await writeDocuments('debts/visa', 'balanceUpdates/opening');

    expect(listRecordIds(await getNextBatch()).sort()).toEqual(['opening', 'visa']);
  });

  test('omits documents older than the start time', async () => {
    const { database, householdId, watchDocuments, writeDocuments } = await connectMember();
    await writeDocuments('debts/older');
    await writeDocuments('debts/newer');
    const { documents } = await database.listDocuments(householdId, 'debts', { pageSize: 2 });

    const getNextBatch = watchDocuments({ debts: documents[1].updatedAt });

    expect(listRecordIds(await getNextBatch())).toEqual(['newer']);
  });
});

describe('listDocuments', () => {
  test('pages through documents that share a timestamp', async () => {
    const { database, householdId, writeDocuments } = await connectMember();
    await writeDocuments('debts/a', 'debts/b', 'debts/c');

    const firstPage = await database.listDocuments(householdId, 'debts', { pageSize: 2 });
    const lastPage = await database.listDocuments(householdId, 'debts', {
      pageSize: 2,
      pageToken: firstPage.nextPageToken,
    });

    expect(listRecordIds([...firstPage.documents, ...lastPage.documents])).toEqual(['a', 'b', 'c']);
    expect(lastPage.nextPageToken).toBeNull();
  });

  test('returns a document as a listener reports it', async () => {
    const { database, householdId, watchDocuments, writeDocuments } = await connectMember();
    await writeDocuments('debts/visa');

    const { documents } = await database.listDocuments(householdId, 'debts', { pageSize: 2 });

    const getNextBatch = watchDocuments({ debts: 0 });
    expect(documents).toEqual(await getNextBatch());
  });

  test('rejects an outsider with permissionDenied', async () => {
    const { connectDatabase, householdId } = await connectMember();

    const request = connectDatabase('outsider').listDocuments(householdId, 'debts', { pageSize: 2 });

    await expect(request).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});

describe('updateDocuments', () => {
  test('commits a plan of 120 lines in one transaction', async () => {
    const { database, householdId, writeDocuments } = await connectMember();

    await writeDocuments(...Array.from({ length: 120 }, (_, index) => `assignments/line-${index}`));

    expect(await database.countDocuments(householdId, 'assignments')).toBe(120);
  });

  test('rejects with permissionDenied when the rules refuse a write', async () => {
    const { writeDocuments } = await connectMember({ entitlement: 'free' });

    await expect(writeDocuments('scenarios/fast')).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});
