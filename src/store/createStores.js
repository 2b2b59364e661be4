import { createPlanStore } from './planStore';
import { createPreferencesStore } from './preferencesStore';
import { createSessionStore } from './sessionStore';

/** Has no side effects: nothing runs until `sessionStore.getState().start()`. */
export function createStores(services) {
  const planStore = createPlanStore(services.clock);
  return {
    services,
    sessionStore: createSessionStore(services, planStore),
    planStore,
    preferencesStore: createPreferencesStore(services.storage),
  };
}
