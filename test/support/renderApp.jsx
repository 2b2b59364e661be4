import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import App from '../../src/App';
import * as storeFactory from '../../src/store/createStores';
import { createPreferencesStore } from '../../src/store/preferencesStore';
import { emitAppState } from './appState';
import { launchSession } from './sessionDevice';
import {
  ALEX,
  createInviteAs,
  createTestBackend,
  HOUSEHOLD_ID,
  HOUSEHOLD_KEY,
  SAM,
  seedHousehold,
  sendChangesAs,
} from './testHousehold';
import { createTestServices } from './testServices';
import { waitForSession } from './waitForSession';

// In development, React captures a stack for up to 10,000 elements per second of `performance.now`. A constant
// time limits that to the first 10,000 of a test file. Fake timers install their own `performance` for the app.
performance.now = () => 0;

function listSeededMembers(stage, hasPartner) {
  if (stage === 'noHousehold') return [SAM];
  return hasPartner ? [ALEX, SAM] : [ALEX];
}

/** Runs the first sync with no screens, so that App renders its final stage at once. */
async function fillCache(services) {
  const session = await launchSession(services);
  session.stop();
}

async function prepareDevice(backend, { stage, preferences, serviceOverrides }) {
  const services = createTestServices(backend, stage === 'signedOut' ? null : ALEX);
  if (stage !== 'locked' && stage !== 'noHousehold') {
    await services.keyStore.saveKey(ALEX.id, HOUSEHOLD_ID, HOUSEHOLD_KEY);
  }
  if (preferences) createPreferencesStore(services.storage).setState(preferences);

  if (stage === 'syncing') services.network.setOnline(false);
  else await fillCache(services);
  return { ...services, ...serviceOverrides };
}

/** Renders App, and returns the stores that it created. */
function mountApp(services, navigationRef) {
  const createStoresSpy = jest.spyOn(storeFactory, 'createStores');
  render(<App services={services} navigationRef={navigationRef} />);
  const stores = createStoresSpy.mock.results[0].value;
  createStoresSpy.mockRestore();
  return stores;
}

/**
 * Renders the real App on in-memory services. By default Alex is signed in to "Our fresh start" (USD, free),
 * shared with Sam, on 2027-01-19 at 09:00. Their user ids are 'alex' and 'sam'.
 *
 * Options:
 * - `changes`, `partnerChanges`: synced records of Alex and of Sam, as for `seedHousehold`.
 * - `route`: `{ name, params }` to navigate to.
 * - `isPro`, `hasLapsed`, `hasPartner`, `currentTime` (ms), `preferences`.
 * - `services`: replaces services by key. To change one method, spy on the returned `services` instead.
 * - `stage`: 'signedOut' (the device has Alex's key), 'locked' (it has not), 'noHousehold' (the seeded
 *   household is Sam's alone, for Alex to join) or 'syncing' (a first launch, offline until `goOnline`).
 *
 * Resolves with `services`, the three stores, `backend` and the methods below. Each asynchronous method resolves
 * once the app has rendered its outcome.
 */
export async function renderApp({
  stage = 'ready',
  hasPartner = true,
  route,
  currentTime,
  preferences,
  services: serviceOverrides,
  ...householdOptions
} = {}) {
  const backend = createTestBackend(currentTime);
  seedHousehold(backend, { ...householdOptions, members: listSeededMembers(stage, hasPartner) });
  const services = await prepareDevice(backend, { stage, preferences, serviceOverrides });
  // The tab view and virtualized lists set state from timers, which would fire outside act().
  jest.useFakeTimers();

  const navigationRef = createNavigationContainerRef();
  const app = { backend, navigationRef };

  /** Runs `action`, which may change the backend, a service or a store, and lets the app process it. */
  async function runAction(action) {
    await act(async () => {
      await action?.();
      await waitForSession(app);
    });
    // Effects of the render above can start further work.
    await act(() => waitForSession(app));
  }

  async function launchApp() {
    Object.assign(app, mountApp(services, navigationRef));
    await runAction();
  }

  function navigateTo(name, params) {
    const isStackRoute = navigationRef.getRootState().routeNames.includes(name);
    if (isStackRoute) navigationRef.navigate(name, params);
    else navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
  }

  Object.assign(app, {
    runAction,
    waitForIdle: () => runAction(),

    navigate: (name, params) => runAction(() => navigateTo(name, params)),
    goBack: () => runAction(() => navigationRef.goBack()),
    getCurrentRoute: () => navigationRef.getCurrentRoute(),

    /** The records of `collection` on Alex's device, unsent edits included. */
    getRecords: (collection) => app.planStore.getState().records[collection],
    saveChanges: (changes) => runAction(() => app.planStore.getState().saveChanges(changes)),
    savePartnerChanges: (changes) => runAction(() => sendChangesAs(backend, SAM, changes)),
    createPartnerInvite: () => createInviteAs(backend, SAM),

    goOffline: () => runAction(() => services.network.setOnline(false)),
    goOnline: () => runAction(() => services.network.setOnline(true)),
    setAppState: (appState) => runAction(() => emitAppState(appState)),

    /** Moves the clock, then returns the app to the foreground so that it reads the new time. */
    advanceClock: (durationMs) =>
      runAction(() => {
        backend.clock.advance(durationMs);
        emitAppState('active');
      }),

    /** Unmounts the app and launches it again on the same device. */
    async restart() {
      screen.unmount();
      await launchApp();
    },
  });

  await launchApp();
  if (route) await app.navigate(route.name, route.params);
  return app;
}
