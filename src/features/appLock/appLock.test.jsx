import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createMemoryBiometrics } from '../../../test/support/memoryBiometrics';
import { renderApp } from '../../../test/support/renderApp';
import { enterText, pressButton } from '../../../test/support/screenActions';

const queryLockScreen = () => screen.queryByRole('heading', { name: 'Zeroward is locked' });

/** Launches with app lock enabled. Prompts resolve with `outcome`. */
function renderWithLock(outcome, options) {
  const services = { biometrics: createMemoryBiometrics(outcome) };
  return renderApp({ preferences: { isAppLockEnabled: true }, services, ...options });
}

async function resumeAndCancelPrompt(app) {
  app.services.biometrics.outcome = 'cancelled';
  await app.setAppState('background');
  await app.setAppState('active');
}

async function unlockApp(app) {
  app.services.biometrics.outcome = 'success';
  await pressButton(app, 'Unlock');
}

test('unlocks at launch after a successful prompt', async () => {
  await renderWithLock('success');

  expect(queryLockScreen()).toBeNull();
});

test('stays locked and explains a failed prompt', async () => {
  await renderWithLock('failed');

  expect(screen.getByText(/couldn’t confirm it’s you/)).toBeOnTheScreen();
});

test('exposes only the unlock button to screen readers', async () => {
  await renderWithLock('cancelled');

  expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
});

test('locks again in the background', async () => {
  const app = await renderWithLock('success');

  await resumeAndCancelPrompt(app);

  expect(queryLockScreen()).toBeOnTheScreen();
});

test('does not prompt after a system dialog', async () => {
  const app = await renderWithLock('success');

  await app.setAppState('inactive');
  await app.setAppState('active');

  expect(app.services.biometrics.promptCount).toBe(1);
});

test('does not prompt again after a cancelled prompt that moved the app to the background', async () => {
  const app = await renderWithLock('cancelled');
  let resolvePrompt;
  const prompt = new Promise((resolve) => (resolvePrompt = resolve));
  const authenticate = jest.spyOn(app.services.biometrics, 'authenticate').mockReturnValue(prompt);

  await pressButton(app, 'Unlock');
  await app.setAppState('background');
  await app.runAction(() => resolvePrompt('cancelled'));
  await app.setAppState('active');

  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('keeps typed text while locked', async () => {
  const app = await renderWithLock('success', { route: { name: 'PlanDetails' } });
  await enterText(app, 'Plan name', 'Year of zero');

  await resumeAndCancelPrompt(app);
  await unlockApp(app);

  expect(screen.getByLabelText('Plan name')).toHaveDisplayValue('Year of zero');
});

test('defers a sheet that opens while locked', async () => {
  const app = await renderWithLock('cancelled', { route: { name: 'Settings' } });
  const querySheet = () => screen.queryByText('Sign out of Zeroward?', { includeHiddenElements: true });

  fireEvent.press(screen.getByText('Sign out', { includeHiddenElements: true }));
  expect(querySheet()).toBeNull();

  await unlockApp(app);
  expect(querySheet()).toBeOnTheScreen();
});

test('turns itself off on a device that no longer has a passcode', async () => {
  const app = await renderWithLock('notEnrolled');

  expect(queryLockScreen()).toBeNull();
  expect(app.preferencesStore.getState().isAppLockEnabled).toBe(false);
});

test('does not lock the sign-in screens', async () => {
  const app = await renderWithLock('cancelled', { stage: 'signedOut' });

  await resumeAndCancelPrompt(app);

  expect(queryLockScreen()).toBeNull();
});

test('on iOS, covers the app only while it is inactive when app lock is off', async () => {
  const app = await renderApp();

  await app.setAppState('inactive');
  expect(screen.queryByRole('heading', { name: 'Zeroward' }) !== null).toBe(Platform.OS === 'ios');

  await app.setAppState('active');
  expect(screen.queryByRole('heading', { name: 'Zeroward' })).toBeNull();
});
