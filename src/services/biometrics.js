import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const CANCEL_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

async function showPrompt({ promptMessage, cancelLabel }) {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'notEnrolled';

  const { success, error } = await authenticateAsync({ promptMessage, cancelLabel });
  if (success) return 'success';
  return CANCEL_ERRORS.includes(error) ? 'cancelled' : 'failed';
}

export function createBiometricsService() {
  return {
    /**
     * Prompts for biometrics, with the device passcode as the fallback. Never rejects: resolves with
     * 'success', 'cancelled', 'failed' or, if the device has no passcode, 'notEnrolled'.
     */
    authenticate: (labels) => showPrompt(labels).catch(() => 'failed'),
  };
}
