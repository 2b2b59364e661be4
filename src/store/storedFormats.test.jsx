// test/fixtures/v1 holds what a released app wrote. If a test here fails, fix the code, never the fixture.
import { readFileSync } from 'node:fs';

import deviceFixture from '../../test/fixtures/v1/device.json';
import serverFixture from '../../test/fixtures/v1/server.json';
import { createMemorySecureStore } from '../../test/support/memorySecureStore';
import { launchNewDevice, launchSession } from '../../test/support/sessionDevice';
import { ALEX, createTestBackend, SAM } from '../../test/support/testHousehold';
import { createTestServices } from '../../test/support/testServices';
import { decryptAnswer } from '../features/questions/answerCrypto';
import { createKeyStoreService } from '../services/keyStore';
import { createPreferencesStore } from './preferencesStore';
import { selectBucket } from './selectors/buckets';
import { selectOpenCommitments } from './selectors/commitments';
import { selectDebt } from './selectors/debts';
import { selectIsPro } from './selectors/entitlement';

const RECOVERY_FILE_TEXT = readFileSync(
  require.resolve('../../test/fixtures/v1/zeroward-recovery-key.txt'),
  'utf8',
);

const EXPECTED_RECORDS = {
  settings: {
    name: 'Our fresh start',
    currency: 'USD',
    payoffPlan: expect.objectContaining({ extraMonthly: 150_00 }),
  },
  profiles: { displayName: 'Alex', paySchedule: expect.objectContaining({ frequency: 'biweekly' }) },
  debts: { name: 'Visa card', aprMilliPercent: 24_990, createdBy: 'alex', updatedBy: 'sam' },
  buckets: { name: 'Montréal 🍁', kind: 'goal', target: 1800_00 },
  paychecks: { earnerId: 'alex', date: '2027-01-15', amount: 2000_00, status: 'planned' },
  assignments: { targetId: 'rent', dueMonth: '2027-01', planned: 1200_00 },
  obligationAdjustments: { id: 'rent-2027-01', amount: 1250_00 },
  meetings: { heldOn: '2027-01-17', savedBy: 'sam' },
  nextMoves: { text: 'Ask for a lower APR', assigneeId: 'sam', dueDate: '2027-01-24' },
  questions: { text: 'What would we do with a windfall?', memberIds: ['alex', 'sam'] },
  scenarios: { name: 'Quick wins', strategy: 'snowball', extraMonthly: 300_00 },
  confirmations: { kind: 'skip', note: 'The pantry is full' },
  balanceUpdates: { debtId: 'car-loan', balance: 7950_00, asOfDate: '2027-01-16' },
  rescueOverrides: { targetIds: ['rent', 'car-loan', 'visa'] },
  agreements: { debtId: 'visa', shares: { alex: 60, sam: 40 }, reviewBy: '2027-07-17' },
  agreementResponses: { decision: 'accepted', createdBy: 'sam' },
};

function createFixtureBackend() {
  const backend = createTestBackend();
  const { household, documents } = serverFixture;
  backend.server.setHousehold(household.id, household);
  backend.server.writeDocuments(household.id, documents);
  for (const memberId of household.memberIds) backend.server.setUser(memberId, { householdId: household.id });
  return backend;
}

async function createFixtureServices() {
  const services = createTestServices(createFixtureBackend(), ALEX);
  const secureStore = createMemorySecureStore();
  for (const entry of Object.entries(deviceFixture.secureStore)) await secureStore.setItemAsync(...entry);
  for (const entry of Object.entries(deviceFixture.storage)) await services.storage.setItem(...entry);
  return { ...services, keyStore: createKeyStoreService(secureStore) };
}

async function launchOfflineFromCache() {
  const services = await createFixtureServices();
  services.network.setOnline(false);
  return launchSession(services);
}

async function launchFromRecoveryFile() {
  const device = await launchNewDevice(createFixtureBackend(), ALEX);
  await device.runAction('unlockWithRecoveryKey', RECOVERY_FILE_TEXT);
  return device;
}

describe.each([
  // 3,000 less 90 and an extra of 100 that was edited to 80. The outbox holds another payment of 25.
  ['the stored cache', launchOfflineFromCache, 2805_00],
  ['the recovery file and server documents', launchFromRecoveryFile, 2830_00],
])('a plan opened from %s', (_, launchDevice, expectedVisaBalance) => {
  let plan;

  beforeEach(async () => {
    plan = (await launchDevice()).getPlan();
  });

  test.each(Object.entries(EXPECTED_RECORDS))('has its %s', (collection, expectedFields) => {
    expect(plan.records[collection]).toContainEqual(expect.objectContaining(expectedFields));
  });

  test('subtracts the edited amount of a payment', () => {
    expect(selectDebt(plan, 'visa').balance).toBe(expectedVisaBalance);
  });

  test('keeps the lender balance after an undone payment', () => {
    expect(selectDebt(plan, 'car-loan').balance).toBe(7950_00);
  });

  test('subtracts a withdrawal from savings', () => {
    expect(selectBucket(plan, 'trip').savedAmount).toBe(150_00);
  });

  test('leaves the unpaid lines open', () => {
    expect(selectOpenCommitments(plan)).toMatchObject([
      { name: 'Car loan', openAmount: 250_00 },
      { name: 'Rent', openAmount: 1200_00, shortfall: 50_00 },
      { name: 'Visa card', openAmount: 20_00 },
    ]);
  });

  test('reveals the answer of the partner', async () => {
    const [question] = plan.records.questions;

    const { ciphertext } = await plan.fetchAnswer(question.id, SAM.id);

    expect(decryptAnswer(ciphertext, question.answerKey)).toBe('Keep a little for us');
  });
});

test('sends the stored outbox entry once online', async () => {
  const device = await launchOfflineFromCache();

  await device.setOnline(true);

  expect(selectDebt(device.getPlan(), 'visa')).toMatchObject({ balance: 2805_00, isPending: false });
});

test('reads the entitlement from the cached account', async () => {
  const device = await launchOfflineFromCache();

  expect(selectIsPro(device.getPlan())).toBe(true);
});

test('restores the stored preferences', async () => {
  const { storage } = await createFixtureServices();
  const preferencesStore = createPreferencesStore(storage);

  await preferencesStore.persist.rehydrate();

  expect(preferencesStore.getState()).toMatchObject({
    appearance: 'dark',
    language: 'fr',
    areAmountsHidden: true,
    isAppLockEnabled: true,
    reminderSettings: { isEnabled: true, time: '18:30', disabledKinds: ['payday'] },
    homeCardSettings: [
      { key: 'progress', isVisible: true },
      { key: 'countdown', isVisible: false },
    ],
  });
});
