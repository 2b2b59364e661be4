import {
  createSeededBackend,
  DEBT_CHANGE,
  launchNewDevice,
  launchUnlockedDevice,
} from '../../../test/support/sessionDevice';
import { ALEX, HOUSEHOLD_ID, SAM } from '../../../test/support/testHousehold';

let backend;
let device;

beforeEach(async () => {
  backend = createSeededBackend();
  device = await launchUnlockedDevice(backend);
});

async function expectHouseholdErased({ services: { keyStore, storage }, getPlan }) {
  const storedEntries = await storage.multiGet(await storage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain(HOUSEHOLD_ID);
  expect(await keyStore.readKey(ALEX.id, HOUSEHOLD_ID)).toBeNull();
  expect(getPlan().records.settings).toEqual([]);
}

describe.each([
  ['leaveHousehold', 'noHousehold'],
  ['deleteAccount', 'signedOut'],
])('%s', (actionName, expectedStage) => {
  test(`leads straight to stage ${expectedStage}`, async () => {
    await device.runAction(actionName);

    expect(device.stages).toEqual(['syncing', 'ready', expectedStage]);
  });

  test('erases the key, the cache and the outbox', async () => {
    device.services.database.refuseNextCommit();
    await device.getPlan().saveChanges([DEBT_CHANGE]);

    await device.runAction(actionName);

    await expectHouseholdErased(device);
  });

  test('works without the key', async () => {
    const lockedDevice = await launchNewDevice(backend, ALEX);

    await lockedDevice.runAction(actionName);

    expect(lockedDevice.getSession().stage).toBe(expectedStage);
  });

  test('erases the plan on another running device of the user', async () => {
    const otherDevice = await launchUnlockedDevice(backend);

    await device.runAction(actionName);

    await expectHouseholdErased(otherDevice);
  });

  test('erases the plan when the response is lost', async () => {
    device.services.functions.loseNextResponse(actionName);

    await expect(device.runAction(actionName)).rejects.toMatchObject({ code: 'unreachable' });

    await expectHouseholdErased(device);
  });

  test('keeps the plan when the server is unreachable', async () => {
    await device.setOnline(false);

    await expect(device.runAction(actionName)).rejects.toMatchObject({ code: 'unreachable' });

    expect((await device.restart()).stages).toEqual(['ready']);
  });

  test('keeps the plan open for the partner', async () => {
    const partnerDevice = await launchUnlockedDevice(backend, SAM);

    await device.runAction(actionName);

    expect(partnerDevice.getSession()).toMatchObject({ stage: 'ready', household: { memberIds: [SAM.id] } });
  });
});

// After deleteAccount, Firebase Auth reports an expired session to such a device, which must erase nothing.
test('leaveHousehold erases the plan on a closed device at its next launch', async () => {
  const otherDevice = await launchUnlockedDevice(backend);
  otherDevice.stop();

  await device.runAction('leaveHousehold');

  await expectHouseholdErased(await otherDevice.restart());
});

test('deleteAccount leaves storage empty', async () => {
  await device.runAction('deleteAccount');

  expect(await device.services.storage.getAllKeys()).toEqual([]);
});

test('deleteAccount does not report an expired session', async () => {
  await device.runAction('deleteAccount');

  expect(device.getSession().expiredUser).toBeNull();
});
