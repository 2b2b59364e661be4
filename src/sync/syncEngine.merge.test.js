import { HOUR_MS } from '../../functions/shared/durations';
import {
  buildChange,
  flushPromises,
  HOUSEHOLD_ID,
  START_TIME,
  startCouple,
} from '../../test/support/syncHousehold';

const changeVisa = (fields) => buildChange('debts', 'visa', fields);

describe('records', () => {
  test('shows a saved record to the partner with its metadata', async () => {
    const { alex, sam } = await startCouple();

    await alex.save(changeVisa({ name: 'Visa' }));

    expect(sam.records.debts).toEqual([
      {
        id: 'visa',
        name: 'Visa',
        createdBy: 'alex',
        createdAt: START_TIME,
        updatedBy: 'alex',
        updatedAt: START_TIME,
        receivedAt: START_TIME,
        isPending: false,
      },
    ]);
    expect(alex.records).toEqual(sam.records);
  });

  test('sorts by creation time, then id', async () => {
    const { alex, sam, advanceClock } = await startCouple();
    await sam.setOnline(false);
    await sam.save(buildChange('debts', 'z', {}), buildChange('debts', 'y', {}));
    advanceClock(1000);
    await alex.save(buildChange('debts', 'a', {}));

    await sam.setOnline(true);

    expect(alex.records.debts.map((debt) => debt.id)).toEqual(['y', 'z', 'a']);
  });

  test('keeps the identity of untouched records and collections', async () => {
    const { alex } = await startCouple();
    await alex.save(buildChange('debts', 'car', {}), changeVisa({}), buildChange('buckets', 'rent', {}));
    const { debts, buckets } = alex.records;

    await alex.save(changeVisa({ name: 'Visa' }));

    expect(alex.records.debts[0]).toBe(debts[0]);
    expect(alex.records.buckets).toBe(buckets);
  });

  test('publishes all records of one action together', async () => {
    const { alex, sam } = await startCouple();

    await alex.save(changeVisa({}), buildChange('balanceUpdates', 'opening', {}));

    const { records } = sam.publishedStates.find((state) => state.records.debts.length > 0);
    expect(records.balanceUpdates).toHaveLength(1);
  });

  test('removes a record whose creating document becomes a tombstone', async () => {
    const { alex, sam, server } = await startCouple();
    await alex.save(buildChange('profiles', 'alex', { displayName: 'Alex' }));
    await sam.save(buildChange('profiles', 'alex', { paySchedule: null }));

    server.writeDocuments(HOUSEHOLD_ID, [
      { collection: 'profiles', recordId: 'alex', ownerId: 'alex', payload: null },
    ]);
    await flushPromises();

    expect(sam.records.profiles).toEqual([]);
  });
});

describe('concurrent edits', () => {
  async function startOfflineCouple() {
    const couple = await startCouple();
    await couple.alex.save(changeVisa({ name: 'Visa', aprMilliPercent: 20_000 }));
    await couple.alex.setOnline(false);
    await couple.sam.setOnline(false);
    return couple;
  }

  test('keeps both partners’ offline changes to different fields', async () => {
    const { alex, sam } = await startOfflineCouple();
    await alex.save(changeVisa({ aprMilliPercent: 24_990 }));
    await sam.save(changeVisa({ name: 'Visa Gold' }));

    await alex.setOnline(true);
    await sam.setOnline(true);

    expect(alex.records.debts).toMatchObject([{ name: 'Visa Gold', aprMilliPercent: 24_990 }]);
    expect(sam.records).toEqual(alex.records);
  });

  test('keeps the later edit of one field even if it reaches the server first', async () => {
    const { alex, sam, advanceClock } = await startOfflineCouple();
    await alex.save(changeVisa({ name: 'Earlier' }));
    advanceClock(1000);
    await sam.save(changeVisa({ name: 'Later' }));

    await sam.setOnline(true);
    await alex.setOnline(true);

    expect(alex.records.debts).toMatchObject([{ name: 'Later', createdBy: 'alex', updatedBy: 'sam' }]);
  });

  test('merges two devices of one member into that member’s document', async () => {
    const { alex, startDevice } = await startOfflineCouple();
    const tablet = await startDevice('alex');
    await alex.save(changeVisa({ name: 'Visa Gold' }));
    await tablet.save(changeVisa({ aprMilliPercent: 0 }));

    await alex.setOnline(true);

    expect(tablet.records.debts).toMatchObject([{ name: 'Visa Gold', aprMilliPercent: 0 }]);
  });

  test('lets an edit replace one that it saw from a clock a year ahead', async () => {
    const { alex, startDevice } = await startCouple();
    const sam = await startDevice('sam', { clockOffsetMs: 365 * 24 * HOUR_MS });
    await sam.save(changeVisa({ name: 'Future' }));

    await alex.save(changeVisa({ name: 'Present' }));

    expect(sam.records.debts).toMatchObject([{ name: 'Present' }]);
  });
});

describe('a create-only id that is written twice', () => {
  const confirmAmount = (amount) => buildChange('confirmations', 'payment', { amount });

  test('yields one record for each member', async () => {
    const { alex, sam } = await startCouple();

    await alex.save(confirmAmount(60_00));
    await sam.save(confirmAmount(70_00));

    expect(alex.records.confirmations).toMatchObject([
      { id: 'payment', amount: 60_00, createdBy: 'alex' },
      { id: 'payment-sam', amount: 70_00, createdBy: 'sam' },
    ]);
  });

  test('saves once when one member repeats the same fields', async () => {
    const { alex } = await startCouple();

    await Promise.all([alex.save(confirmAmount(60_00)), alex.save(confirmAmount(60_00))]);

    expect(alex.records.confirmations).toHaveLength(1);
    expect(alex.outboxEntries).toEqual([]);
  });

  test('is refused when one member writes different fields', async () => {
    const { alex } = await startCouple();

    await alex.save(confirmAmount(60_00));
    await alex.save(confirmAmount(70_00));

    expect(alex.records.confirmations).toMatchObject([{ amount: 60_00 }]);
    expect(alex.outboxEntries).toMatchObject([{ refusal: 'alreadyExists' }]);
  });
});
