import { CLOCK_OFFSET_KEY } from '../../dev/browser/browserClock';
import { createKeyStoreService } from '../../src/services/keyStore';
import { createPreferencesStore } from '../../src/store/preferencesStore';

/** Resolves to the values, by key, with which a phone starts, written by the app's own modules. */
export async function buildLocalStorage({ user, couple, preferences = {}, time }) {
  const valuesByKey = new Map();
  const setItem = (key, value) => valuesByKey.set(key, value);

  createPreferencesStore({ setItem }).setState(preferences);

  const clockOffsetMs = time ? new Date(time) - Date.now() : couple?.clockOffsetMs;
  setItem(CLOCK_OFFSET_KEY, String(clockOffsetMs ?? 0));

  if (couple) {
    const keyStore = createKeyStoreService({ setItemAsync: setItem });
    await keyStore.saveKey(user.id, couple.householdId, couple.householdKey);
  }
  return Object.fromEntries(valuesByKey);
}
