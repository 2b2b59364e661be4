/** `services.biometrics` in the browser preview: the browser's confirm dialog replaces the system prompt. */
export const browserBiometrics = {
  authenticate: async ({ promptMessage }) => (confirm(promptMessage) ? 'success' : 'cancelled'),
};
