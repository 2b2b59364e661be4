import { HOUR_MS } from '../../functions/shared/durations';
import { buildChange, HOUSEHOLD_ID, startCouple } from '../../test/support/syncHousehold';
import { encryptText } from '../services/secretbox';
import { eraseLocalData } from './localStore';

const createVisa = buildChange('debts', 'visa', { name: 'Visa' });
const createCarLoan = buildChange('debts', 'car', { name: 'Car loan' });
const listDebtNames = (device) => device.records.debts.map((debt) => debt.name);

describe('full storage', () => {
  test('rejects a save and does not show it', async () => {
    const { alex } = await startCouple();
    alex.storage.setFull(true);

    await expect(alex.save(createVisa)).rejects.toMatchObject({ code: 'storageFull' });

    expect(alex.records.debts).toEqual([]);
  });

  test('is reported while the partner’s edits still arrive', async () => {
    const { alex, sam } = await startCouple();
    alex.storage.setFull(true);

    await sam.save(createVisa);

    expect(alex.syncState.storageError).toBe('storageFull');
    expect(listDebtNames(alex)).toEqual(['Visa']);
  });

  test('caches the missed edits once there is space', async () => {
    const { alex, sam } = await startCouple();
    alex.storage.setFull(true);
    await sam.save(createVisa);
    alex.storage.setFull(false);
    await sam.save(buildChange('buckets', 'rent', {}));
    await alex.setOnline(false);

    await alex.restart();

    expect(listDebtNames(alex)).toEqual(['Visa']);
  });
});

describe.each([
  ['a corrupt cache page', (storage) => storage.setItem('sync/alex/household/cache/debts/page/0', 'corrupt')],
  ['a missing cache page', (storage) => storage.removeItem('sync/alex/household/cache/debts/page/0')],
  ['a corrupt manifest', (storage) => storage.setItem('sync/alex/household/cache/debts/manifest', '')],
])('%s', (description, damageCache) => {
  async function restartWithDamagedCache() {
    const { alex, advanceClock } = await startCouple();
    await alex.save(createVisa);
    advanceClock(HOUR_MS);
    await alex.save(createCarLoan);
    await alex.setOnline(false);
    await alex.save(buildChange('debts', 'car', { name: 'Unsent name' }));
    await damageCache(alex.storage);
    await alex.restart();
    return alex;
  }

  test('returns the engine to its first sync', async () => {
    const alex = await restartWithDamagedCache();

    expect(alex.syncState.phase).toBe('firstSync');
  });

  test('loses neither old records nor unsent edits', async () => {
    const alex = await restartWithDamagedCache();

    await alex.setOnline(true);

    expect(listDebtNames(alex)).toEqual(['Visa', 'Unsent name']);
  });
});

describe('a corrupt outbox entry', () => {
  test('stays listed as unreadable while the other entries are sent', async () => {
    const { alex, sam } = await startCouple();
    await alex.setOnline(false);
    await alex.save(createVisa);
    await alex.save(createCarLoan);
    const [{ id }] = alex.outboxEntries;
    await alex.storage.setItem(`sync/alex/household/outbox/${id}`, 'corrupt');

    await alex.restart();
    await alex.setOnline(true);
    await alex.engine.retryEntry(id);

    expect(alex.outboxEntries).toMatchObject([{ id, refusal: 'unreadable' }]);
    expect(listDebtNames(sam)).toEqual(['Car loan']);
  });
});

describe.each([
  { description: 'an undecryptable document', status: 'unreadable', content: null },
  {
    description: 'a payload copied from another path',
    status: 'unreadable',
    content: { formatVersion: 1, path: 'other', edits: [] },
  },
  { description: 'a document in a newer format', status: 'newerFormat', content: { formatVersion: 2 } },
])('$description', ({ status, content }) => {
  const address = { collection: 'debts', recordId: 'visa', ownerId: 'alex' };

  async function startWithSkippedDocument() {
    const couple = await startCouple();
    const payload = content
      ? encryptText(JSON.stringify(content), couple.householdKey, couple.crypto)
      : 'corrupt';
    couple.server.writeDocuments(HOUSEHOLD_ID, [{ ...address, payload }]);
    await couple.sam.save(createCarLoan);
    return { ...couple, payload };
  }

  test('is counted after an offline restart, beside the readable records', async () => {
    const { alex } = await startWithSkippedDocument();
    await alex.setOnline(false);

    await alex.restart();

    expect(alex.syncState[`${status}Count`]).toBe(1);
    expect(listDebtNames(alex)).toEqual(['Car loan']);
  });

  test('is never overwritten', async () => {
    const { alex, server, payload } = await startWithSkippedDocument();

    await alex.save(createVisa);

    expect(server.getDocument(HOUSEHOLD_ID, address).payload).toBe(payload);
    expect(alex.outboxEntries).toMatchObject([{ refusal: status }]);
  });
});

describe('an expired sign-in', () => {
  test('is reported without refusing the entry', async () => {
    const { alex } = await startCouple();
    alex.signedInUserId = null;

    await alex.save(createVisa);

    expect(alex.syncState.sendError).toBe('unauthenticated');
    expect(alex.outboxEntries).toMatchObject([{ refusal: null }]);
  });

  test('sends the entry after the next sign-in', async () => {
    const { alex, sam } = await startCouple();
    alex.signedInUserId = null;
    await alex.save(createVisa);

    alex.signedInUserId = 'alex';
    await alex.restart();

    expect(listDebtNames(sam)).toEqual(['Visa']);
  });
});

describe('a denied listener', () => {
  test('is reported, and restarts on the next connection', async () => {
    const { alex, sam, server } = await startCouple();
    server.setHousehold(HOUSEHOLD_ID, { memberIds: ['sam'] });
    await sam.save(createVisa);
    expect(alex.syncState.listenerError).toBe('permissionDenied');

    server.setHousehold(HOUSEHOLD_ID, { memberIds: ['sam', 'alex'] });
    await alex.setOnline(true);

    expect(alex.syncState.listenerError).toBeNull();
    expect(listDebtNames(alex)).toEqual(['Visa']);
  });
});

describe('two accounts on one device', () => {
  async function switchAccounts() {
    const { alex, startDevice } = await startCouple();
    await alex.save(createVisa);
    await alex.setOnline(false);
    await alex.save(createCarLoan);
    alex.engine.stop();
    return { alex, sam: await startDevice('sam', { storage: alex.storage, isOnline: false }) };
  }

  test('share neither cache nor outbox', async () => {
    const { sam } = await switchAccounts();

    expect(sam).toMatchObject({
      records: { debts: [] },
      outboxEntries: [],
      syncState: { phase: 'firstSync' },
    });
  });

  test('keep the first account’s data when the second account’s is erased', async () => {
    const { alex, sam } = await switchAccounts();
    const firstAccountKeys = await alex.storage.getAllKeys();
    await sam.setOnline(true);
    sam.engine.stop();

    await eraseLocalData({ services: sam.services, userId: 'sam', householdId: HOUSEHOLD_ID });
    await alex.restart();

    expect(await alex.storage.getAllKeys()).toEqual(firstAccountKeys);
    expect(listDebtNames(alex)).toEqual(['Visa', 'Car loan']);
  });
});
