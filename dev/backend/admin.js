import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../project';
import { EMULATOR_CLIENT_ENV } from './clientEnvironment';

// The Admin SDK accepts emulator addresses only from the environment.
Object.assign(process.env, EMULATOR_CLIENT_ENV);

const adminApp = initializeApp({ projectId: PROJECT_ID }, 'emulator-admin');

export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);
