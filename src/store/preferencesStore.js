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

/** Device preferences. They are stored unencrypted, so they must never hold plan data. */
export function createPreferencesStore(storage) {
  return createStore(
    persist((set) => ({ ...DEFAULT_PREFERENCES, updatePreferences: (preferences) => set(preferences) }), {
      name: 'zeroward.preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
