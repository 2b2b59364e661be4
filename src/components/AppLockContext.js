import { createContext } from 'react';

/** `true` while the lock screen covers the app. */
export const AppLockContext = createContext(false);
