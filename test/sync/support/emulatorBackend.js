import { setTimeout as advanceTime } from 'node:timers/promises';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore';

import { adminFirestore } from '../../../dev/backend/admin';
import { LOOPBACK_HOST, PORTS } from '../../../dev/ports';
import { PROJECT_ID } from '../../../dev/project';
import { createDatabaseService, initializeFirestoreClient } from '../../../src/services/database';
import { createNodeCrypto } from '../../support/nodeCrypto';

const { createId } = createNodeCrypto();
const openApps = [];

// The SDK logs every denied request, and these tests provoke them.
setLogLevel('silent');

/** Closes every connection to the emulator, the Admin SDK's included. */
export async function disconnectClients() {
  await Promise.all(openApps.splice(0).map(deleteApp));
  await adminFirestore.terminate();
}

/** Returns a Firestore client of its own that is signed in to the emulator as `userId`. */
export function connectFirestore(userId) {
  const app = initializeApp({ projectId: PROJECT_ID }, createId());
  openApps.push(app);
  const firestore = initializeFirestoreClient(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore, { mockUserToken: { sub: userId } });
  return firestore;
}

/** Creates a household of two members with unique ids on the emulator. `fields` override its defaults. */
export async function createEmulatorBackend(fields) {
  const householdId = createId();
  const memberIds = [createId(), createId()];
  const household = { memberIds, entitlement: 'free', entitlementExpiresAt: null, keyVersion: 1, ...fields };
  await adminFirestore.doc(`households/${householdId}`).set(household);

  const databases = [];

  return {
    householdId,
    memberIds,
    clock: Date,
    advanceTime,

    connectDatabase(userId) {
      const database = createDatabaseService(connectFirestore(userId));
      databases.push(database);
      return database;
    },

    // The emulator omits a write that commits while a listener attaches, until that listener attaches again.
    recoverMissedWrites: () => Promise.all(databases.map((database) => database.reconnect())),
  };
}
