import { DAY_MS } from '../../../functions/shared/durations';
import {
  createSeededBackend,
  launchNewDevice,
  launchUnlockedDevice,
} from '../../../test/support/sessionDevice';
import { ALEX, createInviteAs, HOUSEHOLD_ID, RECOVERY_KEY, SAM } from '../../../test/support/testHousehold';

const SOLO_SETUP = { displayName: 'Sam', planName: 'Just me', currency: 'USD' };

let backend;
let alex;
let sam;
let code;

function findProfile(device, user) {
  return device.getPlan().records.profiles.find((profile) => profile.id === user.id);
}

async function expectJoinError(request, errorCode) {
  await expect(sam.runAction('joinHousehold', request)).rejects.toMatchObject({ code: errorCode });
}

beforeEach(async () => {
  backend = createSeededBackend({ members: [ALEX] });
  alex = await launchUnlockedDevice(backend, ALEX);
  sam = await launchNewDevice(backend, SAM);
  ({ code } = await alex.runAction('createInvite'));
});

test('returns no code if the wrapped key was not stored', async () => {
  alex.services.functions.refuseNextCall('storeInviteKey');

  await expect(alex.runAction('createInvite')).rejects.toMatchObject({ code: 'unreachable' });
});

test('opens the plan while the inviter is offline', async () => {
  await alex.setOnline(false);

  await sam.runAction('joinHousehold', { code, displayName: 'Sam' });

  expect(sam.getSession()).toMatchObject({ stage: 'ready', isInviteStepPending: false });
  expect(sam.getPlan().records.settings).toMatchObject([{ name: 'Our fresh start' }]);
});

test('does not enter the locked stage while the key is being stored', async () => {
  const { saveKey } = sam.services.keyStore;
  jest.spyOn(sam.services.keyStore, 'saveKey').mockImplementation(async (...args) => {
    await sam.waitForIdle();
    await saveKey(...args);
  });

  await sam.runAction('joinHousehold', { code, displayName: 'Sam' });

  expect(sam.stages).toEqual(['syncing', 'noHousehold', 'syncing', 'ready']);
});

test('shows the inviter who joined', async () => {
  await sam.runAction('joinHousehold', { code, displayName: 'Sam' });

  expect(findProfile(alex, SAM)).toMatchObject({ displayName: 'Sam', colorKey: 'partnerB' });
});

test('takes the first colour if the remaining member has the second', async () => {
  const otherBackend = createSeededBackend({ members: [SAM] });
  const device = await launchNewDevice(otherBackend, ALEX);

  await device.runAction('joinHousehold', { code: createInviteAs(otherBackend, SAM), displayName: 'Alex' });

  expect(findProfile(device, ALEX).colorKey).toBe('partnerA');
});

test('erases the wrapped key from the server', async () => {
  await sam.runAction('joinHousehold', { code, displayName: 'Sam' });

  expect(sam.services.functions.calls).toContainEqual({ name: 'eraseInviteKey', data: { code } });
});

test('joins even if the wrapped key cannot be erased', async () => {
  sam.services.functions.refuseNextCall('eraseInviteKey');

  await sam.runAction('joinHousehold', { code, displayName: 'Sam' });

  expect(sam.getSession().stage).toBe('ready');
});

test('clears the code of the invite link', async () => {
  sam.getSession().setPendingInviteCode(code);

  await sam.runAction('joinHousehold', { code, displayName: 'Sam' });

  expect(sam.getSession().pendingInviteCode).toBeNull();
});

test('saves the display name when the code is entered again after a lost response', async () => {
  sam.services.functions.loseNextResponse('joinHousehold');
  await expectJoinError({ code, displayName: 'Sam' }, 'unreachable');
  sam = await sam.restart();

  await sam.runAction('unlockWithCode', code);

  expect(findProfile(sam, SAM).displayName).toBe('Sam');
});

test('keeps the display name of a later join on another device', async () => {
  await expectJoinError({ code: 'ZZZZZZ', displayName: 'Samuel' }, 'inviteUnknown');
  backend.clock.advance(DAY_MS);
  const otherDevice = await launchNewDevice(backend, SAM);
  await otherDevice.runAction('joinHousehold', { code, displayName: 'Sam' });

  await sam.runAction('unlockWithRecoveryKey', RECOVERY_KEY);

  expect(findProfile(sam, SAM).displayName).toBe('Sam');
});

describe('with a solo plan', () => {
  beforeEach(() => sam.runAction('createHousehold', SOLO_SETUP));

  test('leaves the solo plan unchanged until the user agrees', async () => {
    backend.clock.advance(DAY_MS);
    await expectJoinError({ code, displayName: 'Samuel' }, 'soloHouseholdExists');

    sam = await sam.restart();

    expect(sam.getPlan().records).toMatchObject({
      settings: [{ name: 'Just me' }],
      profiles: [{ displayName: 'Sam' }],
    });
  });

  test('replaces the solo plan and erases its key', async () => {
    const soloHouseholdId = sam.getPlan().household.id;

    await sam.runAction('joinHousehold', { code, displayName: 'Sam', replaceSoloHousehold: true });

    expect(sam.getPlan().household.id).toBe(HOUSEHOLD_ID);
    expect(await sam.services.keyStore.readKey(SAM.id, soloHouseholdId)).toBeNull();
  });
});

test('does not save the settings of a failed creation to the joined plan', async () => {
  sam.services.functions.refuseNextCall('createHousehold');
  await expect(sam.runAction('createHousehold', SOLO_SETUP)).rejects.toMatchObject({ code: 'unreachable' });

  await sam.runAction('joinHousehold', { code, displayName: 'Sam' });

  expect(sam.getPlan().records.settings).toMatchObject([{ name: 'Our fresh start' }]);
});
