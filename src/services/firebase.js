import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { createAuthService, initializeAuthClient } from './auth';
import { createDatabaseService, initializeFirestoreClients } from './database';
import { createFunctionsService } from './functions';

/** Returns the SDK clients. `persistence` stores the signed-in user. */
export function initializeFirebase({ appOptions, persistence, forceLongPolling }) {
  const app = initializeApp(appOptions);
  return {
    auth: initializeAuthClient(app, persistence),
    ...initializeFirestoreClients(app, { forceLongPolling }),
    functions: getFunctions(app),
  };
}

/** Builds the `auth`, `database` and `functions` services on the clients from `initializeFirebase`. */
export function createFirebaseServices({ auth, firestore, liteFirestore, functions }) {
  return {
    auth: createAuthService(auth),
    database: createDatabaseService({ firestore, liteFirestore }),
    functions: createFunctionsService(functions),
  };
}
