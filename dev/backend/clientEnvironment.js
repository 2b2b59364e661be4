import { LOOPBACK_HOST, PORTS } from '../ports';
import { PROJECT_ID } from '../project';

/** Points Firebase's Node libraries at the emulators and disables their cloud metadata probe. */
export const EMULATOR_CLIENT_ENV = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
};
