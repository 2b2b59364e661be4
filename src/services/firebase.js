import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { createAuthService, initializeAuthClient } from './auth';
import { createDatabaseService, initializeFirestoreClient } from './database';
import { createFunctionsService } from './functions';

/** Returns the SDK clients `{ auth, firestore, functions }`. `persistence` stores the signed-in user. */
export function initializeFirebase({ appOptions, persistence, forceLongPolling }) {
  const app = initializeApp(appOptions);
  return {
    auth: initializeAuthClient(app, persistence),
    firestore: initializeFirestoreClient(app, { forceLongPolling }),
    functions: getFunctions(app),
  };
}

/** Builds the `auth`, `database` and `functions` services on the clients from `initializeFirebase`. */
export function createFirebaseServices({ auth, firestore, functions }) {
  return {
    auth: createAuthService(auth),
    database: createDatabaseService(firestore),
    functions: createFunctionsService(functions),
  };
}
