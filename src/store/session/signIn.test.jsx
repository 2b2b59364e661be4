import { EMAIL_CODE } from '../../../test/support/memoryBackend';
import {
  createSeededBackend,
  DEBT_CHANGE,
  launchNewDevice,
  launchSession,
  launchUnlockedDevice,
} from '../../../test/support/sessionDevice';
import { ALEX, createTestBackend, SAM } from '../../../test/support/testHousehold';
import { ServiceError } from '../../services/ServiceError';

const NEW_USER = { email: 'robin@example.com', password: 'robin-password' };

describe('signing in', () => {
  let device;

  beforeEach(async () => {
    device = await launchNewDevice(createTestBackend());
  });

  test('starts signed out on a new device', () => {
    expect(device.getSession()).toMatchObject({ stage: 'signedOut', expiredUser: null });
  });

  test('leads a new user to household setup', async () => {
    await device.runAction('signUpWithPassword', NEW_USER);

    expect(device.getSession()).toMatchObject({ stage: 'noHousehold', user: { email: NEW_USER.email } });
  });

  test('stays signed out after a wrong code', async () => {
    await device.runAction('requestEmailCode', ALEX);

    const result = device.runAction('verifyEmailCode', { email: ALEX.email, code: '000000' });

    await expect(result).rejects.toMatchObject({ code: 'codeMismatch' });
    expect(device.getSession().stage).toBe('signedOut');
  });

  test('reports that verifying the address replaced an unverified password', async () => {
    await device.runAction('signUpWithPassword', NEW_USER);
    await device.runAction('signOut');

    await device.runAction('requestEmailCode', NEW_USER);
    await device.runAction('verifyEmailCode', { email: NEW_USER.email, code: EMAIL_CODE });

    expect(device.getSession().wasPasswordReplaced).toBe(true);
  });

  test('keeps the code of an invite link', async () => {
    device.getSession().setPendingInviteCode('K7M2QX');

    await device.runAction('signInWithPassword', ALEX);

    expect(device.getSession().pendingInviteCode).toBe('K7M2QX');
  });
});

describe('ending a session', () => {
  let device;

  beforeEach(async () => {
    device = await launchUnlockedDevice(createSeededBackend());
  });

  test('empties the plan store on sign-out', async () => {
    await device.runAction('signOut');

    expect(device.getSession()).toMatchObject({ stage: 'signedOut', user: null, expiredUser: null });
    expect(device.getPlan()).toMatchObject({ userId: null, household: null, records: { settings: [] } });
  });

  test.each([
    ['signing out', () => device.getSession().signOut()],
    ['an expired session', () => device.services.auth.signOut()],
  ])('sends an unsent edit at the next sign-in after %s', async (_description, endSession) => {
    await device.setOnline(false);
    await device.getPlan().saveChanges([DEBT_CHANGE]);
    await endSession();
    await device.waitForIdle();
    await device.setOnline(true);

    await device.runAction('signInWithPassword', ALEX);

    expect(device.getPlan().records.debts).toMatchObject([{ name: 'Visa', isPending: false }]);
  });

  test('refuses a sign-out that the next launch would undo', async () => {
    jest.spyOn(device.services.storage, 'removeItem').mockRejectedValue(new Error('disk I/O error'));

    await expect(device.runAction('signOut')).rejects.toMatchObject({ code: 'storageUnavailable' });

    expect(device.getSession().stage).toBe('ready');
  });

  test('reports a session that expired while the app was closed', async () => {
    device.stop();
    await device.services.auth.signOut();

    device = await device.restart();

    expect(device.getSession()).toMatchObject({ stage: 'signedOut', expiredUser: { id: ALEX.id } });
  });

  test('signs out when a callable reports a revoked session', async () => {
    device.services.functions.refuseNextCall('createInvite', 'sessionRevoked');

    await expect(device.runAction('createInvite')).rejects.toMatchObject({ code: 'sessionRevoked' });

    expect(device.getSession()).toMatchObject({ stage: 'signedOut', expiredUser: { id: ALEX.id } });
  });

  test('stays signed in when one call was sent without a token', async () => {
    device.services.functions.refuseNextCall('createInvite', 'unauthenticated');

    await expect(device.runAction('createInvite')).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(device.getSession().stage).toBe('ready');
  });

  test('signs out when the server denies the user document', async () => {
    const watchUser = jest.spyOn(device.services.database, 'watchUser');
    device = await device.restart();
    const [, , onError] = watchUser.mock.lastCall;

    onError(new ServiceError('permissionDenied'));
    await device.waitForIdle();

    expect(device.getSession()).toMatchObject({ stage: 'signedOut', expiredUser: { id: ALEX.id } });
  });

  test('shows a different account none of the previous plan', async () => {
    await device.runAction('signOut');

    await device.runAction('signUpWithPassword', NEW_USER);

    expect(device.getSession()).toMatchObject({ stage: 'noHousehold', household: null });
    expect(device.getPlan().records.settings).toEqual([]);
  });

  test('does not use the key of the previous user for their partner', async () => {
    await device.runAction('signInWithPassword', SAM);

    expect(device.getSession().stage).toBe('locked');
    expect(device.getPlan().records.settings).toEqual([]);
  });

  test('rejects a save once the plan is closed', async () => {
    await device.runAction('signOut');

    await expect(device.getPlan().saveChanges([DEBT_CHANGE])).rejects.toMatchObject({ code: 'planClosed' });
  });
});

describe('signing out while the auth service verifies its stored user', () => {
  let services;
  let device;
  let finishVerification;

  /** Like Firebase Auth at launch, the result reports its user and signs out only after `finishVerification`. */
  function createStalledAuth(auth) {
    const verification = new Promise((resolve) => {
      finishVerification = resolve;
    });
    return {
      ...auth,
      subscribe(onChange) {
        verification.then(() => auth.subscribe(onChange));
        return () => {};
      },
      signOut: () => verification.then(auth.signOut),
    };
  }

  function requestSignOut() {
    device.getSession().signOut();
    return device.waitForIdle();
  }

  beforeEach(async () => {
    const firstLaunch = await launchUnlockedDevice(createSeededBackend());
    firstLaunch.stop();
    services = firstLaunch.services;
    device = await launchSession({ ...services, auth: createStalledAuth(services.auth) });
  });

  test('closes the plan at once', async () => {
    await requestSignOut();

    expect(device.getSession()).toMatchObject({ stage: 'signedOut', expiredUser: null });
  });

  test('does not reopen the plan when the stored user is reported', async () => {
    await requestSignOut();

    finishVerification();
    await device.waitForIdle();

    expect(device.stages).toEqual(['ready', 'signedOut']);
  });

  test('is completed by the next launch if the app is closed first', async () => {
    await requestSignOut();
    device.stop();

    device = await launchSession(services);

    expect(device.stages).toEqual(['signedOut']);
    expect(services.auth.getUser()).toBeNull();
  });

  test('does not end a later session at the next launch', async () => {
    await requestSignOut();
    finishVerification();
    await device.waitForIdle();
    await device.runAction('signInWithPassword', ALEX);
    device.stop();

    device = await launchSession(services);

    expect(device.stages).toEqual(['ready']);
  });

  test('waits for the auth service when storage is full', async () => {
    services.storage.setFull(true);
    await requestSignOut();
    expect(device.getSession().stage).toBe('ready');

    finishVerification();
    await device.waitForIdle();

    expect(device.getSession().stage).toBe('signedOut');
  });
});
