function requireVariable(name, value) {
  if (!value?.trim()) {
    throw new Error(`Missing environment variable ${name}. Copy .env.example to .env and set it.`);
  }
  return value.trim();
}

/** Reads the build's Firebase settings. Expo inlines only literal `process.env.EXPO_PUBLIC_*` references. */
export function readFirebaseConfig() {
  return {
    appOptions: {
      apiKey: requireVariable('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: requireVariable(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    forceLongPolling: process.env.EXPO_PUBLIC_FIRESTORE_FORCE_LONG_POLLING === 'true',
  };
}

/** Reads the identity of the service's operator, which the legal texts and the support link show. */
export function readOperatorConfig() {
  return {
    name: requireVariable('EXPO_PUBLIC_OPERATOR_NAME', process.env.EXPO_PUBLIC_OPERATOR_NAME),
    address: requireVariable('EXPO_PUBLIC_OPERATOR_ADDRESS', process.env.EXPO_PUBLIC_OPERATOR_ADDRESS),
    supportEmail: requireVariable('EXPO_PUBLIC_SUPPORT_EMAIL', process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
  };
}
