import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const DEFAULT_PREFERENCES = {
  appearance: 'system',
  // `null` follows the device language.
  language: null,
  areAmountsHidden: false,
  isAppLockEnabled: false,
  // `null` until the user changes the defaults.
  reminderSettings: null,
  homeCardSettings: null,
  // The last known notification permission, or 'unreachable'.
  notificationStatus: 'undetermined',
};

function createInitialState(setState) {
  return {
    ...DEFAULT_PREFERENCES,

    /** If storage rejects the write, `preferences` apply until the app closes or a later write stores them. */
    updatePreferences(preferences) {
      setState(preferences).catch(() => {});
    },
  };
}

/** Device preferences. They are stored unencrypted, so they must never hold plan data. */
export function createPreferencesStore(storage) {
  return createStore(
    persist(createInitialState, {
      name: 'zeroward.preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
