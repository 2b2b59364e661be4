import { DAY_MS } from '../../../functions/shared/durations';
import { emitAppState } from '../../../test/support/appState';
import {
  createSeededBackend,
  DEBT_CHANGE,
  launchSession,
  launchUnlockedDevice,
} from '../../../test/support/sessionDevice';
import { ALEX, HOUSEHOLD_ID, HOUSEHOLD_KEY } from '../../../test/support/testHousehold';
import { createTestServices } from '../../../test/support/testServices';
import { ServiceError } from '../../services/ServiceError';

let backend;

beforeEach(() => {
  jest.useFakeTimers();
  backend = createSeededBackend({ changes: [DEBT_CHANGE] });
});

describe('with nothing cached', () => {
  let services;

  beforeEach(async () => {
    services = createTestServices(backend, ALEX);
    await services.keyStore.saveKey(ALEX.id, HOUSEHOLD_ID, HOUSEHOLD_KEY);
  });

  test('syncs, then opens the plan', async () => {
    const device = await launchSession(services);

    expect(device.stages).toEqual(['syncing', 'ready']);
  });

  test('reports a missing connection', async () => {
    services.network.setOnline(false);

    const device = await launchSession(services);

    expect(device.getSession()).toMatchObject({ stage: 'syncing', loadErrorCode: 'unreachable' });
  });

  test('opens the plan once the connection returns', async () => {
    services.network.setOnline(false);
    const device = await launchSession(services);

    await device.setOnline(true);

    expect(device.getSession()).toMatchObject({ stage: 'ready', loadErrorCode: null });
  });

  test('reports a server that does not respond within 15 seconds', async () => {
    jest.spyOn(services.database, 'watchUser').mockReturnValueOnce(() => {});
    const device = await launchSession(services);

    jest.advanceTimersByTime(15_000);

    expect(device.getSession().loadErrorCode).toBe('unreachable');
  });

  test('reports a failed download', async () => {
    jest.spyOn(services.database, 'listDocuments').mockRejectedValueOnce(new ServiceError('unreachable'));

    const device = await launchSession(services);

    expect(device.getSession()).toMatchObject({ stage: 'syncing', loadErrorCode: 'unreachable' });
  });

  test('opens the plan on retry after a failed download', async () => {
    jest.spyOn(services.database, 'listDocuments').mockRejectedValueOnce(new ServiceError('unreachable'));
    const device = await launchSession(services);

    await device.runAction('retryLoad');

    expect(device.getSession().stage).toBe('ready');
  });

  test('opens the plan when storage is full', async () => {
    services.storage.setFull(true);

    const device = await launchSession(services);

    expect(device.getSession().stage).toBe('ready');
  });
});

describe('with a cached plan', () => {
  let device;

  beforeEach(async () => {
    device = await launchUnlockedDevice(backend);
  });

  test('opens offline with no other stage before it', async () => {
    await device.setOnline(false);

    device = await device.restart();

    expect(device.stages).toEqual(['ready']);
    expect(device.getPlan().records.debts).toMatchObject([{ name: 'Visa' }]);
  });

  test('opens before the auth service has verified the stored user', async () => {
    jest.spyOn(device.services.auth, 'subscribe').mockReturnValue(() => {});

    device = await device.restart();

    expect(device.stages).toEqual(['ready']);
  });

  test.each([
    ['a sign-out', () => device.getSession().signOut()],
    ['an expired session', () => device.services.auth.signOut()],
  ])('stays closed after %s while the auth service starts', async (_description, endSession) => {
    await endSession();
    await device.waitForIdle();
    jest.spyOn(device.services.auth, 'subscribe').mockReturnValue(() => {});

    device = await device.restart();

    expect(device.getSession().stage).toBe('starting');
  });

  test('reads the household from the server when its cached copy is corrupt', async () => {
    await device.services.storage.setItem('zeroward.account.alex', '{"househ');

    device = await device.restart();

    expect(device.stages).toEqual(['syncing', 'ready']);
  });

  test.each([
    ['returns null', async () => null],
    ['throws', () => Promise.reject(new ServiceError('keyStoreUnavailable'))],
  ])('locks and creates no key when the key store %s', async (_description, readKey) => {
    jest.spyOn(device.services.keyStore, 'readKey').mockImplementation(readKey);
    const saveKey = jest.spyOn(device.services.keyStore, 'saveKey');

    device = await device.restart();

    expect(device.stages).toEqual(['locked']);
    expect(saveKey).not.toHaveBeenCalled();
  });

  test('passes a changed entitlement to the plan store', async () => {
    backend.server.setHousehold(HOUSEHOLD_ID, { entitlement: 'pro' });
    await device.waitForIdle();

    expect(device.getPlan().household.entitlement).toBe('pro');
  });

  test('keeps the identity of an unchanged household', async () => {
    const { household } = device.getPlan();

    backend.server.setHousehold(HOUSEHOLD_ID, {});
    await device.waitForIdle();

    expect(device.getPlan().household).toBe(household);
  });

  test('advances today within a minute', () => {
    backend.clock.advance(DAY_MS);

    jest.advanceTimersByTime(60_000);

    expect(device.getPlan().today).toBe('2027-01-20');
  });

  test('advances today on return to the foreground', () => {
    backend.clock.advance(DAY_MS);

    emitAppState('active');

    expect(device.getPlan().today).toBe('2027-01-20');
  });

  test('leaves no timer running once stopped', () => {
    device.stop();

    expect(jest.getTimerCount()).toBe(0);
  });
});
