import { createContext } from 'react';

/** Provides `{ services, sessionStore, planStore, preferencesStore }`, as returned by `createStores`. */
export const AppContext = createContext(null);
