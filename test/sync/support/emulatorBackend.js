import { setTimeout as advanceTime } from 'node:timers/promises';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore';
import {
  connectFirestoreEmulator as connectLiteEmulator,
  setLogLevel as setLiteLogLevel,
} from 'firebase/firestore/lite';

import { adminFirestore } from '../../../dev/backend/admin';
import { LOOPBACK_HOST, PORTS } from '../../../dev/ports';
import { PROJECT_ID } from '../../../dev/project';
import { createDatabaseService, initializeFirestoreClients } from '../../../src/services/database';
import { createNodeCrypto } from '../../support/nodeCrypto';

const { createId } = createNodeCrypto();
const openApps = [];

// The SDK logs every denied request, and these tests provoke them.
setLogLevel('silent');
setLiteLogLevel('silent');

/** Closes every client that `connectFirestore` has opened. */
export async function disconnectClients() {
  await Promise.all(openApps.splice(0).map(deleteApp));
}

/** Returns new Firestore clients that are signed in to the emulator as `userId`. */
export function connectFirestore(userId) {
  const app = initializeApp({ projectId: PROJECT_ID }, createId());
  openApps.push(app);
  const clients = initializeFirestoreClients(app);
  const options = { mockUserToken: { sub: userId } };
  connectFirestoreEmulator(clients.firestore, LOOPBACK_HOST, PORTS.firestore, options);
  connectLiteEmulator(clients.liteFirestore, LOOPBACK_HOST, PORTS.firestore, options);
  return clients;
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
