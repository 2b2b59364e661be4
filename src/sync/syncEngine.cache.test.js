import { HOUR_MS } from '../../functions/shared/durations';
import {
  buildChange,
  createSyncHousehold,
  flushPromises,
  START_TIME,
  startCouple,
} from '../../test/support/syncHousehold';
import { ServiceError } from '../services/ServiceError';

function buildConfirmations(count) {
  return Array.from({ length: count }, (_, index) =>
    buildChange('confirmations', `payment-${index}`, { amount: index }),
  );
}

async function readStoredValues(storage) {
  const entries = await storage.multiGet(await storage.getAllKeys());
  return entries.map(([, value]) => value);
}

describe('first sync', () => {
  test('reports progress page by page', async () => {
    const { seedRecords, startDevice } = createSyncHousehold();
    seedRecords(buildConfirmations(120));

    const sam = await startDevice('sam');

    const progressReports = sam.publishedStates.flatMap(({ syncState }) => syncState.progress ?? []);
    expect(progressReports).toEqual(
      [0, 100, 120].map((completedCount) => ({ completedCount, totalCount: 120 })),
    );
  });

  test('publishes no partial history', async () => {
    const { seedRecords, startDevice } = createSyncHousehold();
    seedRecords(buildConfirmations(250));

    const sam = await startDevice('sam');

    const recordCounts = new Set(sam.publishedStates.map(({ records }) => records.confirmations.length));
    expect(recordCounts).toEqual(new Set([0, 250]));
  });

  /** Resolves with a household whose device `sam` went offline after the first of two pages. */
  async function interruptDownload() {
    const household = createSyncHousehold();
    household.seedRecords(buildConfirmations(120));
    const sam = await household.startDevice('sam', { isOnline: false });
    const { listDocuments } = sam.database;
    jest
      .spyOn(sam.database, 'listDocuments')
      .mockImplementationOnce(listDocuments)
      .mockRejectedValueOnce(new ServiceError('unreachable'));
    await sam.setOnline(true);
    await sam.setOnline(false);
    return { ...household, sam };
  }

  test('resumes at the page whose request failed', async () => {
    const { sam } = await interruptDownload();

    await sam.setOnline(true);

    expect(sam.records.confirmations).toHaveLength(120);
    expect(sam.database.listDocuments).toHaveBeenCalledTimes(3);
  });

  test('listens from before its first page, however long it was interrupted', async () => {
    const { sam, advanceClock, seedRecords } = await interruptDownload();
    advanceClock(HOUR_MS);
    seedRecords([buildChange('confirmations', 'later-payment', { amount: 1 })]);
    const watchDocuments = jest.spyOn(sam.database, 'watchDocuments');

    await sam.setOnline(true);

    const [, startTimes] = watchDocuments.mock.lastCall;
    expect(startTimes.confirmations).toBeLessThan(START_TIME);
  });

  test('waits for a connection', async () => {
    const sam = await createSyncHousehold().startDevice('sam', { isOnline: false });
    expect(sam.syncState).toMatchObject({ phase: 'firstSync', isOnline: false });

    await sam.setOnline(true);

    expect(sam.syncState).toMatchObject({ phase: 'ready', isOnline: true });
  });
});

describe('cache', () => {
  test('restores every record on an offline launch', async () => {
    const { alex, sam } = await startCouple();
    await alex.save(buildChange('debts', 'visa', { name: 'Visa 💳', promotion: { endMonth: '2027-06' } }));
    await sam.save(buildChange('debts', 'visa', { borrowerId: null, archived: false }));
    await sam.setOnline(false);

    await sam.restart();

    expect(sam.records).toEqual(alex.records);
  });

  test('holds a committed edit that no listener has reported', async () => {
    const { alex } = await startCouple();
    jest.spyOn(alex.database, 'watchDocuments').mockReturnValue(jest.fn());
    await alex.restart();
    await alex.save(buildChange('debts', 'visa', { name: 'Visa' }));

    await alex.restart();

    expect(alex.records.debts).toMatchObject([{ name: 'Visa', isPending: false }]);
  });

  test('lets a relaunch listen from three minutes before the newest document', async () => {
    const { alex, advanceClock } = await startCouple();
    advanceClock(HOUR_MS);
    await alex.save(buildChange('debts', 'visa', {}));
    const watchDocuments = jest.spyOn(alex.database, 'watchDocuments');

    await alex.restart();

    const [, startTimes] = watchDocuments.mock.lastCall;
    expect(startTimes.debts).toBe(START_TIME + HOUR_MS - 3 * 60_000);
  });

  test('rewrites only the page of a changed record', async () => {
    const { seedRecords, startDevice } = createSyncHousehold();
    seedRecords(buildConfirmations(250));
    const alex = await startDevice('alex');
    const setItem = jest.spyOn(alex.storage, 'setItem');

    await alex.save(buildChange('confirmations', 'newest', { amount: 60_00 }));

    const pageKeys = setItem.mock.calls.map(([key]) => key).filter((key) => key.includes('/page/'));
    expect(new Set(pageKeys)).toEqual(new Set(['sync/alex/household/cache/confirmations/page/1']));
  });

  test('splits a page of large records to stay under 1 MB', async () => {
    const { seedRecords, startDevice } = createSyncHousehold();
    seedRecords(
      [...'abcdefgh'].map((letter) => buildChange('meetings', letter, { notes: letter.repeat(96_000) })),
    );
    const alex = await startDevice('alex');
    await alex.setOnline(false);

    await alex.restart();

    const valueLengths = (await readStoredValues(alex.storage)).map((value) => value.length);
    expect(Math.max(...valueLengths)).toBeLessThan(1_000_000);
    expect(alex.records.meetings).toHaveLength(8);
  });

  test('holds no plaintext, and neither does the outbox', async () => {
    const { alex } = await startCouple();
    await alex.save(buildChange('debts', 'visa', { name: 'Sapphire card' }));
    await alex.setOnline(false);
    await alex.save(buildChange('debts', 'visa', { name: 'Sapphire reserve' }));

    const decodedValues = (await readStoredValues(alex.storage)).map(atob);

    expect(decodedValues.join()).not.toContain('Sapphire');
  });
});

describe('stop', () => {
  test('prevents work in progress from writing to storage', async () => {
    const { alex } = await startCouple();
    await alex.engine.saveChanges([buildChange('debts', 'visa', {})]);
    const setItem = jest.spyOn(alex.storage, 'setItem');

    alex.engine.stop();
    await flushPromises();

    expect(setItem).not.toHaveBeenCalled();
  });
});
