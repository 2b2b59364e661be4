import { setImmediate } from 'node:timers/promises';

import { launchNewDevice, launchSession } from '../../../test/support/sessionDevice';
import { ALEX, createTestBackend } from '../../../test/support/testHousehold';
import { createTestServices } from '../../../test/support/testServices';
import { ServiceError } from '../../services/ServiceError';

const SETUP = {
  displayName: 'Alexandra',
  planName: 'Our fresh start',
  currency: 'EUR',
  initialChanges: [{ collection: 'buckets', recordId: 'groceries', fields: { name: 'Groceries' } }],
};
const EXPECTED_RECORDS = {
  settings: [{ name: 'Our fresh start', currency: 'EUR', isPending: false }],
  profiles: [{ id: ALEX.id, displayName: 'Alexandra', colorKey: 'partnerA', isPending: false }],
  buckets: [{ name: 'Groceries', isPending: false }],
};
const WRITE_METHOD_NAMES = {
  database: ['updateDocuments'],
  functions: ['call'],
  keyStore: ['saveKey', 'deleteKey'],
  storage: ['setItem', 'removeItem', 'multiRemove'],
};

/** Simulates a killed process: after `writeLimit` writes, no further write takes effect or settles. */
function limitWrites(services, writeLimit) {
  const limitedServices = { ...services };
  let writeCount = 0;

  for (const [serviceName, methodNames] of Object.entries(WRITE_METHOD_NAMES)) {
    limitedServices[serviceName] = { ...services[serviceName] };
    for (const methodName of methodNames) {
      limitedServices[serviceName][methodName] = (...args) => {
        writeCount += 1;
        return writeCount > writeLimit ? new Promise(() => {}) : services[serviceName][methodName](...args);
      };
    }
  }
  return { limitedServices, hasExceededLimit: () => writeCount > writeLimit };
}

test('ends with a complete plan after a kill at any write', async () => {
  let wasKilled = true;

  for (let writeLimit = 0; wasKilled; writeLimit += 1) {
    const services = createTestServices(createTestBackend(), ALEX);
    const { limitedServices, hasExceededLimit } = limitWrites(services, writeLimit);
    const killedDevice = await launchSession(limitedServices);
    killedDevice.getSession().createHousehold(SETUP);
    await setImmediate();
    wasKilled = hasExceededLimit();
    killedDevice.stop();

    const device = await launchSession(services);
    if (device.getSession().stage === 'noHousehold') await device.runAction('createHousehold', SETUP);

    expect({ writeLimit, ...device.getPlan().records }).toMatchObject({ writeLimit, ...EXPECTED_RECORDS });
  }
});

describe('on a running device', () => {
  let device;

  beforeEach(async () => {
    device = await launchNewDevice(createTestBackend(), ALEX);
  });

  test('saves the settings, the profile and the initial changes', async () => {
    await device.runAction('createHousehold', SETUP);

    expect(device.getPlan().records).toMatchObject(EXPECTED_RECORDS);
  });

  test('leads to the invite step', async () => {
    await device.runAction('createHousehold', SETUP);

    expect(device.getSession()).toMatchObject({ stage: 'ready', isInviteStepPending: true });
  });

  test('does not repeat the setup at the next launch', async () => {
    await device.runAction('createHousehold', SETUP);
    await device
      .getPlan()
      .saveChanges([{ collection: 'settings', recordId: 'plan', fields: { name: 'Ours' } }]);

    device = await device.restart();

    expect(device.getPlan().records.settings).toMatchObject([{ name: 'Ours' }]);
    expect(device.getSession().isInviteStepPending).toBe(false);
  });

  test('calls the server once for a double tap', async () => {
    await Promise.all([
      device.runAction('createHousehold', SETUP),
      device.runAction('createHousehold', SETUP),
    ]);

    expect(device.services.functions.calls).toHaveLength(1);
  });

  test('does not call the server if the key cannot be stored', async () => {
    const error = new ServiceError('keyStoreUnavailable');
    jest.spyOn(device.services.keyStore, 'saveKey').mockRejectedValueOnce(error);

    await expect(device.runAction('createHousehold', SETUP)).rejects.toBe(error);

    expect(device.services.functions.calls).toEqual([]);
  });

  test('does not call the server if storage is full', async () => {
    device.services.storage.setFull(true);

    await expect(device.runAction('createHousehold', SETUP)).rejects.toMatchObject({ code: 'storageFull' });

    expect(device.services.functions.calls).toEqual([]);
  });

  test('opens the complete plan when the response is lost', async () => {
    device.services.functions.loseNextResponse('createHousehold');

    await expect(device.runAction('createHousehold', SETUP)).rejects.toMatchObject({ code: 'unreachable' });

    expect(device.getPlan().records).toMatchObject(EXPECTED_RECORDS);
  });

  test('opens the complete plan when the user retries at once after a lost response', async () => {
    const { call } = device.services.functions;
    jest.spyOn(device.services.functions, 'call').mockImplementationOnce(async (...args) => {
      await call(...args);
      await device.waitForIdle();
      throw new ServiceError('unreachable');
    });
    await expect(device.getSession().createHousehold(SETUP)).rejects.toMatchObject({ code: 'unreachable' });

    await device.runAction('createHousehold', SETUP);

    expect(device.getPlan().records).toMatchObject(EXPECTED_RECORDS);
  });

  describe('after a failed call', () => {
    beforeEach(async () => {
      device.services.functions.refuseNextCall('createHousehold');
      await expect(device.runAction('createHousehold', SETUP)).rejects.toThrow(ServiceError);
    });

    test('retries with the same household id', async () => {
      await device.runAction('createHousehold', SETUP);

      const [firstCall, secondCall] = device.services.functions.calls;
      expect(secondCall).toEqual(firstCall);
    });

    test('saves the values of the retry', async () => {
      await device.runAction('createHousehold', { ...SETUP, planName: 'Debt free by 30' });

      expect(device.getPlan().records.settings).toMatchObject([{ name: 'Debt free by 30' }]);
    });

    test('holds no plaintext name in storage', async () => {
      const { storage } = device.services;

      const storedEntries = await storage.multiGet(await storage.getAllKeys());

      expect(JSON.stringify(storedEntries)).not.toMatch(/Alexandra|fresh start|Groceries/);
    });
  });
});
