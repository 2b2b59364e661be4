/**
 * "browser" selects Firebase's CommonJS wrappers, and "react-native" still selects its phone build of Auth.
 *
 * @jest-environment node
 * @jest-environment-options {"customExportConditions": ["react-native", "browser"]}
 */
import { render, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
// Firestore's phone builds are ES modules that Jest cannot load, and a signed-out app only initializes them.
jest.mock('firebase/firestore', () => ({ initializeFirestore: () => ({}) }));
jest.mock('firebase/firestore/lite', () => ({ getFirestore: () => ({}) }));

// On import, these two load Android modules that jest-expo does not mock.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({
  cancelAllScheduledNotificationsAsync: async () => {},
  getPermissionsAsync: async () => ({ status: 'undetermined' }),
  setNotificationHandler() {},
}));

let ProductionApp;

beforeAll(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'test-api-key',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'test-app-id',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-zeroward',
    EXPO_PUBLIC_OPERATOR_ADDRESS: '1 Example Street',
    EXPO_PUBLIC_OPERATOR_NAME: 'Example Ltd',
    EXPO_PUBLIC_SENTRY_DSN: '',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
  });
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  jest.useFakeTimers();
  require('../index');
  [ProductionApp] = registerRootComponent.mock.lastCall;
});

beforeEach(() => jest.useFakeTimers());

test('starts on Welcome without a network request', async () => {
  render(<ProductionApp />);

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});

test('explains a sign-in attempt that cannot reach the server', async () => {
  render(<ProductionApp />);

  await userEvent.paste(await screen.findByLabelText('Email'), 'alex@example.com');
  await userEvent.press(screen.getByRole('button', { name: 'Email me a code' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/We can’t reach Zeroward right now/);
});
