import {
  buildChange,
  flushPromises,
  HOUSEHOLD_ID,
  START_TIME,
  startCouple,
} from '../../test/support/syncHousehold';

const createVisa = buildChange('debts', 'visa', { name: 'Visa', minimum: 50_00 });
const confirmPayment = buildChange('confirmations', 'payment', { amount: 60_00 });

describe('offline', () => {
  test('marks a saved record as pending', async () => {
    const { alex } = await startCouple();
    await alex.setOnline(false);

    await alex.engine.saveChanges([createVisa]);

    expect(alex.records.debts).toMatchObject([{ name: 'Visa', isPending: true, receivedAt: null }]);
    expect(alex.outboxEntries).toMatchObject([{ changes: [createVisa], savedAt: START_TIME, refusal: null }]);
  });

  test('clears the mark once back online', async () => {
    const { alex } = await startCouple();
    await alex.setOnline(false);
    await alex.save(createVisa);

    await alex.setOnline(true);

    expect(alex.records.debts).toMatchObject([{ isPending: false }]);
    expect(alex.outboxEntries).toEqual([]);
  });

  test('keeps entries in order across a restart', async () => {
    const { alex } = await startCouple();
    await alex.setOnline(false);
    await alex.save(createVisa);
    await alex.save(confirmPayment);
    const { outboxEntries, records } = alex;

    await alex.restart();

    expect(alex.outboxEntries).toEqual(outboxEntries);
    expect(alex.records).toEqual(records);
  });

  test('rejects sendChanges without queueing it', async () => {
    const { alex } = await startCouple();
    await alex.setOnline(false);

    await expect(alex.engine.sendChanges([createVisa])).rejects.toMatchObject({ code: 'unreachable' });

    expect(alex.outboxEntries).toEqual([]);
  });
});

describe('a lost acknowledgement', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  test('is retried without writing the document again', async () => {
    const { alex, server } = await startCouple();
    alex.database.loseNextAcknowledgement();
    await alex.save(confirmPayment);
    const storedDocuments = server.listDocuments(HOUSEHOLD_ID, 'confirmations');

    await jest.advanceTimersToNextTimerAsync();

    expect(alex.outboxEntries).toEqual([]);
    expect(server.listDocuments(HOUSEHOLD_ID, 'confirmations')).toEqual(storedDocuments);
  });
});

describe('a refused entry', () => {
  async function startWithRefusedEntry() {
    const couple = await startCouple();
    couple.alex.database.refuseNextCommit();
    await couple.alex.save(createVisa);
    return { ...couple, entryId: couple.alex.outboxEntries[0].id };
  }

  test('stays queued with its error code', async () => {
    const { alex } = await startWithRefusedEntry();

    expect(alex.outboxEntries).toMatchObject([{ refusal: 'permissionDenied' }]);
    expect(alex.records.debts).toMatchObject([{ isPending: true }]);
  });

  test('does not block an entry for another record', async () => {
    const { alex, sam } = await startWithRefusedEntry();

    await alex.save(confirmPayment);

    expect(sam.records.confirmations).toHaveLength(1);
  });

  test('blocks a later entry for the same record', async () => {
    const { alex, server } = await startWithRefusedEntry();

    await alex.save(buildChange('debts', 'visa', { name: 'Visa Gold' }));

    expect(server.listDocuments(HOUSEHOLD_ID, 'debts')).toEqual([]);
  });

  test('is sent by retryEntry, followed by the entries that it blocked', async () => {
    const { alex, sam, entryId } = await startWithRefusedEntry();
    await alex.save(buildChange('debts', 'visa', { name: 'Visa Gold' }));

    await alex.engine.retryEntry(entryId);
    await flushPromises();

    expect(sam.records.debts).toMatchObject([{ name: 'Visa Gold', minimum: 50_00 }]);
  });

  test('leaves no partial record when discarded before a later edit', async () => {
    const { alex, sam, entryId } = await startWithRefusedEntry();
    await alex.save(buildChange('debts', 'visa', { name: 'Visa Gold' }));

    await alex.engine.discardEntry(entryId);
    await flushPromises();

    expect(sam.records.debts).toEqual([]);
  });

  test('leaves a later rewrite of every field when discarded', async () => {
    const { alex, entryId } = await startWithRefusedEntry();
    await alex.save(buildChange('debts', 'visa', { name: 'Visa Gold', minimum: 75_00 }));

    await alex.engine.discardEntry(entryId);

    expect(alex.records.debts).toMatchObject([{ name: 'Visa Gold', minimum: 75_00 }]);
  });

  test('is removed permanently by discardEntry', async () => {
    const { alex, entryId } = await startWithRefusedEntry();

    await alex.engine.discardEntry(entryId);
    await alex.restart();

    expect(alex.records.debts).toEqual([]);
  });
});

describe('saveChanges', () => {
  test.each([
    ['an unknown collection', [buildChange('loans', 'visa', {})], 'Unknown collection'],
    ['an id with an underscore', [buildChange('debts', 'a_b', {})], 'does not match'],
    ['a reserved field name', [buildChange('debts', 'visa', { createdAt: 1 })], 'reserved'],
    ['an answer without a recipient', [buildChange('answers', 'question', {})], 'recipientId'],
    ['free and Pro changes together', [createVisa, buildChange('scenarios', 'fast', {})], 'mixes'],
  ])('rejects %s', async (description, changes, expectedMessage) => {
    const { alex } = await startCouple();

    await expect(alex.engine.saveChanges(changes)).rejects.toThrow(expectedMessage);
  });

  test('combines two changes to one record', async () => {
    const { alex, sam } = await startCouple();

    await alex.save(createVisa, buildChange('debts', 'visa', { minimum: 75_00 }));

    expect(sam.records.debts).toMatchObject([{ name: 'Visa', minimum: 75_00 }]);
  });

  test('keeps a record above the payload limit as a refused entry', async () => {
    const { alex } = await startCouple();

    await alex.save(buildChange('meetings', 'long', { notes: 'x'.repeat(150_000) }));

    expect(alex.outboxEntries).toMatchObject([{ refusal: 'tooLarge' }]);
  });
});
