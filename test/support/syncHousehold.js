import { encryptActions } from '../../dev/seed/encryptActions';
import { createSyncEngine } from '../../src/sync/syncEngine';
import { createMemoryDatabase } from './memoryDatabase';
import { createMemoryNetwork } from './memoryNetwork';
import { createMemoryServer } from './memoryServer';
import { createMemoryStorage } from './memoryStorage';
import { createNodeCrypto } from './nodeCrypto';

export const HOUSEHOLD_ID = 'household';
export const START_TIME = Date.UTC(2027, 0, 15);

const runningEngines = [];

afterEach(() => runningEngines.splice(0).forEach((engine) => engine.stop()));

/** The in-memory services use only promises, so their work is done once the microtask queue is empty. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function buildChange(collection, recordId, fields) {
  return { collection, recordId, fields };
}

/** Returns an answer to the question with id 'question'. */
export function buildAnswerChange(recipientId, text) {
  return { ...buildChange('answers', 'question', { text }), recipientId };
}

/** A household of 'alex' and 'sam' on an in-memory server, for tests of the sync engine. */
export function createSyncHousehold({ isPro = false } = {}) {
  const crypto = createNodeCrypto();
  const householdKey = crypto.getRandomBytes(32);
  const keyContext = { householdId: HOUSEHOLD_ID, householdKey, keyVersion: 1 };
  let currentTime = START_TIME;
  const server = createMemoryServer({ clock: { now: () => currentTime } });

  /** Resolves with a device that exposes its services, its engine and the last published state. */
  async function startDevice(userId, options = {}) {
    const { storage = createMemoryStorage(), isOnline = true, clockOffsetMs = 0 } = options;
    const network = createMemoryNetwork({ isOnline });
    const device = { signedInUserId: userId, storage, network, publishedStates: [] };
    device.database = createMemoryDatabase({ server, network, getUserId: () => device.signedInUserId });
    const clock = { now: () => currentTime + clockOffsetMs };
    device.services = { clock, crypto, database: device.database, network, storage };

    function recordState(state) {
      device.publishedStates.push(state);
      Object.assign(device, state);
    }

    // A large first sync also yields through timers.
    async function waitForDownload() {
      do await flushPromises();
      while (device.syncState.progress && !device.syncState.listenerError);
    }

    device.restart = async () => {
      device.engine?.stop();
      device.engine = createSyncEngine({
        services: device.services,
        userId,
        ...keyContext,
        onChange: recordState,
      });
      runningEngines.push(device.engine);
      await device.engine.start();
      await waitForDownload();
    };
    device.save = async (...changes) => {
      await device.engine.saveChanges(changes);
      await flushPromises();
    };
    device.setOnline = async (isNowOnline) => {
      network.setOnline(isNowOnline);
      await waitForDownload();
    };

    await device.restart();
    return device;
  }

  server.setHousehold(HOUSEHOLD_ID, { memberIds: ['alex', 'sam'] });
  if (isPro) server.setHousehold(HOUSEHOLD_ID, { entitlement: 'pro', entitlementExpiresAt: Infinity });

  return {
    server,
    crypto,
    householdKey,
    startDevice,
    advanceClock(durationMs) {
      currentTime += durationMs;
    },
    seedRecords(changes) {
      const action = { changes, userId: 'alex', time: currentTime };
      server.writeDocuments(HOUSEHOLD_ID, encryptActions([action], keyContext));
    },
  };
}

/** Resolves with a `createSyncHousehold` plus a running device for each member. */
export async function startCouple(options) {
  const household = createSyncHousehold(options);
  return { ...household, alex: await household.startDevice('alex'), sam: await household.startDevice('sam') };
}
