import { createStores } from '../../src/store/createStores';
import { ALEX, createTestBackend, HOUSEHOLD_ID, HOUSEHOLD_KEY, seedHousehold } from './testHousehold';
import { createTestServices } from './testServices';
import { waitForSession } from './waitForSession';

export const DEBT_CHANGE = { collection: 'debts', recordId: 'visa', fields: { name: 'Visa' } };

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Starts the stores on `services` with no screens. `stages` lists each stage that the session entered. */
export async function launchSession(services) {
  const stores = createStores(services);
  const stages = [];
  stores.sessionStore.subscribe((state, previousState) => {
    if (state.stage !== previousState.stage) stages.push(state.stage);
  });
  const stop = stores.sessionStore.getState().start();
  stopFunctions.push(stop);
  const waitForIdle = () => waitForSession(stores);
  await waitForIdle();

  return {
    services,
    stages,
    stop,
    waitForIdle,
    getSession: stores.sessionStore.getState,
    getPlan: stores.planStore.getState,

    /** Calls the session action `name`, and settles as it does once its effects are processed. */
    runAction: (name, argument) => stores.sessionStore.getState()[name](argument).finally(waitForIdle),

    setOnline(isOnline) {
      services.network.setOnline(isOnline);
      return waitForIdle();
    },

    /** Resolves with a new session on the same services. */
    restart() {
      stop();
      return launchSession(services);
    },
  };
}

/** Launches a device with empty storage, signed in as `user` if given. */
export function launchNewDevice(backend, user) {
  return launchSession(createTestServices(backend, user));
}

/** Launches a device on which `user` is signed in and has the seeded household's key. */
export async function launchUnlockedDevice(backend, user = ALEX) {
  const services = createTestServices(backend, user);
  await services.keyStore.saveKey(user.id, HOUSEHOLD_ID, HOUSEHOLD_KEY);
  return launchSession(services);
}

/** Returns a backend that holds the household of `seedHousehold(options)`. */
export function createSeededBackend(options) {
  const backend = createTestBackend();
  seedHousehold(backend, options);
  return backend;
}
