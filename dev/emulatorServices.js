import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseServices, initializeFirebase } from '../src/services/firebase';
import { withListenerProbe } from './listenerProbe';
import { DEFAULT_PORTS, getPorts } from './ports';
import { PROJECT_ID } from './project';

/**
 * Builds the Firebase services on the emulators. They run on the host of `bundleUrl`, the address that served
 * the app, and share its port offset, so one bundle works on any offset.
 */
export function createEmulatorServices({ bundleUrl, persistence }) {
  const { hostname, port } = new URL(bundleUrl);
  const ports = getPorts(Number(port) - DEFAULT_PORTS.web);

  const clients = initializeFirebase({
    appOptions: { apiKey: 'demo-key', projectId: PROJECT_ID },
    persistence,
  });
  connectAuthEmulator(clients.auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, hostname, ports.firestore);
  connectLiteEmulator(clients.liteFirestore, hostname, ports.firestore);
  connectFunctionsEmulator(clients.functions, hostname, ports.functions);
  const services = createFirebaseServices(clients);
  return { ...services, database: withListenerProbe(services.database) };
}
