export const LOOPBACK_HOST = '127.0.0.1';

export const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  functionsInspector: 9228,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  smtp: 2525,
  inbox: 8025,
  web: 8081,
};

export function getPorts(offset) {
  return Object.fromEntries(Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset]));
}

export const PORT_OFFSET = Number(process.env.ZEROWARD_PORT_OFFSET ?? 0);

/** The ports of a Node process. The app has no such environment and calls `getPorts` instead. */
export const PORTS = getPorts(PORT_OFFSET);

export const WEB_URL = `http://${LOOPBACK_HOST}:${PORTS.web}`;
