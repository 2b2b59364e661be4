import {
  createSeededBackend,
  launchNewDevice,
  launchUnlockedDevice,
} from '../../../test/support/sessionDevice';
import { ALEX, createInviteAs, HOUSEHOLD_ID, RECOVERY_KEY, SAM } from '../../../test/support/testHousehold';
import { formatRecoveryKey } from '../../domain/recoveryKey';

let backend;
let device;

beforeEach(async () => {
  backend = createSeededBackend();
  device = await launchNewDevice(backend, ALEX);
});

async function expectLockedWithoutKey() {
  expect(device.getSession().stage).toBe('locked');
  expect(await device.services.keyStore.readKey(ALEX.id, HOUSEHOLD_ID)).toBeNull();
}

test.each([
  ['the partner', SAM],
  ['the old device', ALEX],
])('unlocks with a code from %s', async (_description, user) => {
  await device.runAction('unlockWithCode', createInviteAs(backend, user));

  expect(device.getPlan().records.settings).toMatchObject([{ name: 'Our fresh start' }]);
});

test('unlocks with the recovery key that another device exported', async () => {
  const otherDevice = await launchUnlockedDevice(backend, SAM);
  const fileText = `Zeroward recovery key\r\n${otherDevice.getSession().getRecoveryKey()}\r\nKeep it safe.`;

  await device.runAction('unlockWithRecoveryKey', fileText);

  expect(device.getPlan().records.settings).toMatchObject([{ name: 'Our fresh start' }]);
});

test('stays unlocked after a restart', async () => {
  await device.runAction('unlockWithRecoveryKey', RECOVERY_KEY);

  device = await device.restart();

  expect(device.stages).toEqual(['ready']);
});

test.each([
  ['recoveryKeyMistyped', RECOVERY_KEY.slice(0, -1)],
  ['recoveryKeyForOtherPlan', formatRecoveryKey(new Uint8Array(32), 'other-household')],
  ['recoveryKeyNotFound', 'K7M2QX'],
])('stores no key after %s', async (code, text) => {
  await expect(device.runAction('unlockWithRecoveryKey', text)).rejects.toMatchObject({ code });

  await expectLockedWithoutKey();
});

test('rejects the invite code of another plan', async () => {
  const stranger = { id: 'robin' };
  backend.callables.createHousehold(stranger, { householdId: 'other-household' });

  const result = device.runAction('unlockWithCode', createInviteAs(backend, stranger));

  await expect(result).rejects.toMatchObject({ code: 'inviteForOtherPlan' });
  await expectLockedWithoutKey();
});

test('rejects a wrapped key that does not decrypt', async () => {
  const code = createInviteAs(backend, SAM);
  backend.callables.storeInviteKey(SAM, { code, wrappedKey: 'A'.repeat(96) });

  await expect(device.runAction('unlockWithCode', code)).rejects.toMatchObject({ code: 'inviteUnreadable' });

  await expectLockedWithoutKey();
});
