import path from 'node:path';

import baseConfig from '../../firebase.dev.json';
import { LOOPBACK_HOST } from '../ports';
import { ROOT_DIRECTORY } from '../tools/paths';

/**
 * Returns firebase.dev.json with `ports` filled in, for a copy that is written to `outputDirectory`.
 * The Firebase CLI accepts ports only from its configuration file.
 */
export function buildEmulatorConfig({ ports, isLan, outputDirectory }) {
  const clientFacingHost = isLan ? '0.0.0.0' : LOOPBACK_HOST;
  const functionsDirectory = path.join(ROOT_DIRECTORY, baseConfig.functions.source);

  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, baseConfig.firestore.rules) },
    functions: { ...baseConfig.functions, source: path.relative(outputDirectory, functionsDirectory) },
    emulators: {
      ...baseConfig.emulators,
      auth: { host: clientFacingHost, port: ports.auth },
      firestore: { host: clientFacingHost, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host: clientFacingHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
    },
  };
}
