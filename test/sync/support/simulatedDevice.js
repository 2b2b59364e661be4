import { createSyncEngine } from '../../../src/sync/syncEngine';
import { createMemoryNetwork } from '../../support/memoryNetwork';
import { createMemoryStorage } from '../../support/memoryStorage';
import { createFaultyServices } from './faultyServices';

/**
 * A phone that runs the real engine. `engine` is null while the app is not running, and `state` is what the
 * running app last published. Storage, connectivity and clock offset outlive the app.
 */
export function createSimulatedDevice({ backend, userId, householdKey, crypto, getLatencyMs, onChange }) {
  const network = createMemoryNetwork();
  const storage = createMemoryStorage();
  const database = backend.connectDatabase(userId, network);
  const device = {
    userId,
    network,
    storage,
    commitFaults: [],
    clockOffsetMs: 0,
    stepsUntilKill: Infinity,
    engine: null,
    state: null,
    launchApp,
    killApp,
  };

  function killApp() {
    // `stop` writes nothing; it only releases the timers and listeners that would end with a real process.
    device.engine?.stop();
    Object.assign(device, { engine: null, state: null, stepsUntilKill: Infinity });
  }

  function launchApp() {
    // In a killed app, no call ever returns.
    function passStep() {
      return new Promise((resolve) => {
        setTimeout(() => {
          if (device.engine !== engine) return;
          device.stepsUntilKill -= 1;
          if (device.stepsUntilKill < 0) killApp();
          else resolve();
        }, getLatencyMs());
      });
    }

    const faultyServices = createFaultyServices({ ...device, database, passStep });
    const engine = createSyncEngine({
      services: {
        ...faultyServices,
        crypto,
        clock: { now: () => backend.clock.now() + device.clockOffsetMs },
      },
      userId,
      householdId: backend.householdId,
      householdKey,
      keyVersion: 1,
      onChange(state) {
        device.state = state;
        onChange(device);
      },
    });
    device.engine = engine;
    return engine.start();
  }

  return device;
}
