// A phone is a Playwright page in its own browser context. `globalThis.zeroward` comes from dev/DevApp.jsx.
import { expect } from '@playwright/test';

import { CLOCK_OFFSET_KEY } from '../../dev/browser/browserClock';
import { attachListeners } from './attachListeners';

const TAB_ROUTE_NAMES = ['Home', 'Debts', 'Buckets', 'Together'];
// Covers a sign-in and a first sync on an emulator that has just started.
const ROUTE_TIMEOUT_MS = 90_000;

async function waitForApp(page) {
  await page.waitForFunction(() => globalThis.zeroward?.navigationRef.isReady());
}

/** Starts the app at `path`. A reused page that is already there has the bundle loaded. */
export async function launchApp(page, path) {
  if (new URL(page.url()).pathname === path) await page.evaluate(() => globalThis.zeroward.startApp());
  else await page.goto(path);
  await waitForApp(page);
}

export async function waitForRoute(page, routeName) {
  const getRouteName = () => page.evaluate(() => globalThis.zeroward.navigationRef.getCurrentRoute()?.name);
  await expect.poll(getRouteName, { intervals: [100], timeout: ROUTE_TIMEOUT_MS }).toBe(routeName);
}

/** Navigates straight to a tab, or to any route of the current session stage. */
export async function openRoute(page, routeName, params) {
  const navigateArgs = TAB_ROUTE_NAMES.includes(routeName)
    ? ['Tabs', { screen: routeName, params }, { pop: true }]
    : [routeName, params];

  await page.evaluate(([name, ...otherArgs]) => {
    const { navigationRef } = globalThis.zeroward;
    const { routeNames } = navigationRef.getRootState();
    if (!routeNames.includes(name))
      throw new Error(`Route "${name}" is not one of: ${routeNames.join(', ')}`);
    navigationRef.navigate(name, ...otherArgs);
  }, navigateArgs);
}

/** Signs in without the sign-in screens. */
export async function signIn(page, user) {
  await page.evaluate(
    ({ email, password }) => globalThis.zeroward.services.auth.signInWithPassword(email, password),
    user,
  );
}

/**
 * Sets the app's clock, which keeps running, and brings the app to the foreground so that it reads it.
 * `time` is in milliseconds, or a local time such as '2027-03-01T09:00'. The server keeps the real time.
 */
export async function setClock(page, time) {
  await attachListeners(page, () =>
    page.evaluate(
      ([offsetKey, targetTime]) => {
        localStorage.setItem(offsetKey, new Date(targetTime) - Date.now());
        document.dispatchEvent(new Event('visibilitychange'));
      },
      [CLOCK_OFFSET_KEY, time],
    ),
  );
}

/** Reverses `page.context().setOffline(true)`, and resolves once the phone receives changes again. */
export async function goOnline(page) {
  await attachListeners(page, async () => {
    const events = await page.evaluateHandle(() => ({
      online: new Promise((resolve) => window.addEventListener('online', () => resolve(), { once: true })),
    }));
    await page.context().setOffline(false);
    await events.evaluate(({ online }) => online);
  });
}

/** Restarts the app with its stored data. This also works after `page.context().setOffline(true)`. */
export async function restartApp(page) {
  // A phone has its bundle installed, so the test process, which is still online, fetches it.
  await page.route('/**', async (route) => route.fulfill({ response: await route.fetch() }));
  await attachListeners(page, async () => {
    await page.goto('/');
    await waitForApp(page);
  });
  await page.unrouteAll({ behavior: 'wait' });
}
