import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { createBiometricsService } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const showPrompt = () => createBiometricsService().authenticate({ promptMessage: 'Unlock Zeroward' });

beforeEach(() => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
])('maps the result %j to "%s"', async (result, expectedOutcome) => {
  authenticateAsync.mockResolvedValue(result);

  expect(await showPrompt()).toBe(expectedOutcome);
});

test('reports a device without a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await showPrompt()).toBe('notEnrolled');
});

test('reports a native exception as a failure', async () => {
  authenticateAsync.mockRejectedValue(new Error('No current activity'));

  expect(await showPrompt()).toBe('failed');
});
