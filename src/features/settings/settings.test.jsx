import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { chooseOption, toggleSwitch } from '../../../test/support/formActions';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/screenActions';
import { darkTheme } from '../../constants/theme';

const RENAME_PLAN = [{ collection: 'settings', recordId: 'plan', fields: { name: 'Year of zero' } }];
const MARK_KEY_UNSAVED = [{ collection: 'profiles', recordId: 'alex', fields: { recoveryKeySavedAt: null } }];

const renderSettings = (options) => renderApp({ route: { name: 'Settings' }, ...options });

test.each([
  [/Alex \(you\) and Sam/, 'Members'],
  [/^Zeroward Pro/, 'Paywall'],
  [/^Export CSV/, 'Paywall'],
  ['Reminder options', 'Reminders'],
  [/^Recovery key/, 'RecoveryKey'],
  [/^Pay schedule/, 'PaySchedule'],
  [/^Sync/, 'SyncStatus'],
  ['Leave household', 'LeaveHousehold'],
  ['Delete account', 'DeleteAccount'],
])('on Free, the row %s opens %s', async (rowName, expectedRouteName) => {
  const app = await renderSettings();

  await pressButton(app, rowName);

  expect(app.getCurrentRoute().name).toBe(expectedRouteName);
});

test('turns reminders on', async () => {
  const app = await renderSettings();

  await toggleSwitch(app, 'Reminders');

  expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked();
});

test('applies the chosen appearance', async () => {
  const app = await renderSettings();

  await pressButton(app, /^Appearance/);
  await chooseOption(app, 'Dark');

  expect(screen.getByText('Restore purchases')).toHaveStyle({ color: darkTheme.colors.textPrimary });
});

test('returns to the device language', async () => {
  const app = await renderSettings({ preferences: { language: 'en' } });

  await pressButton(app, /^Language/);
  await chooseOption(app, /^Automatic/);

  expect(app.preferencesStore.getState().language).toBeNull();
});

test('shows the not-advice notice in About', async () => {
  const app = await renderSettings();

  await pressButton(app, 'About Zeroward');

  expect(screen.getByText(/not financial, legal, tax or credit advice/)).toBeOnTheScreen();
});

test('starts an e-mail to support from About', async () => {
  await renderApp({ route: { name: 'About' } });

  fireEvent.press(screen.getByRole('link', { name: /Contact support/ }));

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('mailto:support@example.com?'));
});

test.each(['Terms', 'Privacy'])('names the operator in %s', async (routeName) => {
  await renderApp({ stage: 'signedOut', route: { name: routeName } });

  expect(screen.getByText(/Example Software Ltd \(“we”\)/)).toBeOnTheScreen();
});

describe('the app lock switch', () => {
  test.each([
    ['success', true],
    ['cancelled', false],
  ])('after the prompt outcome "%s" is checked: %s', async (outcome, checked) => {
    const app = await renderSettings();
    app.services.biometrics.outcome = outcome;

    await toggleSwitch(app, 'App lock');

    expect(screen.getByRole('switch', { name: 'App lock', checked })).toBeOnTheScreen();
  });

  test('asks for a passcode on a device without one', async () => {
    const app = await renderSettings();
    app.services.biometrics.outcome = 'notEnrolled';

    await toggleSwitch(app, 'App lock');

    expect(screen.getByText(/Set a passcode/)).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('returns to Welcome', async () => {
    const app = await renderSettings();

    await pressButton(app, 'Sign out');
    await pressButton(app, 'Yes, sign out');

    expect(app.getCurrentRoute().name).toBe('Welcome');
  });

  test('warns about unsent edits', async () => {
    const app = await renderSettings();
    await app.goOffline();
    await app.saveChanges(RENAME_PLAN);

    await pressButton(app, 'Sign out');

    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  });

  test('links to an unsaved recovery key', async () => {
    const app = await renderSettings();
    await app.saveChanges(MARK_KEY_UNSAVED);

    await pressButton(app, 'Sign out');
    await pressButton(app, /recovery key isn’t saved/);

    expect(app.getCurrentRoute().name).toBe('RecoveryKey');
  });

  test('has no warning when the key is saved and every edit is synced', async () => {
    const app = await renderSettings();

    await pressButton(app, 'Sign out');

    expect(screen.queryByText(/isn’t saved|waiting to sync/)).toBeNull();
  });
});
