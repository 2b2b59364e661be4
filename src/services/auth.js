import {
  createUserWithEmailAndPassword,
  initializeAuth,
  inMemoryPersistence,
  onAuthStateChanged,
  sendPasswordResetEmail,
  setPersistence,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { ServiceError } from './ServiceError';

const ERROR_CODES_BY_FIREBASE_CODE = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/missing-email': 'invalidEmail',
  'auth/missing-password': 'invalidCredentials',
  'auth/network-request-failed': 'unreachable',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/timeout': 'unreachable',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-not-found': 'invalidCredentials',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'invalidCredentials',
};

function throwServiceError(cause) {
  throw new ServiceError(ERROR_CODES_BY_FIREBASE_CODE[cause.code] ?? 'unknown', { cause });
}

/**
 * Returns the SDK's Auth client, which stores its user in `persistence`. The SDK never reports an auth state if
 * it starts on a persistence whose user is malformed. Given a list, it starts on the entry that holds a valid
 * user, or else on the first. `setPersistence` is queued after that start and before any sign-in.
 */
export function initializeAuthClient(app, persistence) {
  const auth = initializeAuth(app, { persistence: [inMemoryPersistence, persistence] });
  setPersistence(auth, persistence);
  return auth;
}

export function createAuthService(auth) {
  return {
    /** Calls `onChange` with `{ id, email }` or `null`: once the stored user is read, then on each change. */
    subscribe(onChange) {
      return onAuthStateChanged(auth, (user) => onChange(user && { id: user.uid, email: user.email }));
    },

    async signInWithPassword(email, password) {
      await signInWithEmailAndPassword(auth, email, password).catch(throwServiceError);
    },

    async signUpWithPassword(email, password) {
      await createUserWithEmailAndPassword(auth, email, password).catch(throwServiceError);
    },

    async signInWithToken(token) {
      await signInWithCustomToken(auth, token).catch(throwServiceError);
    },

    /** Also resolves for an unknown `email`, so that the result does not reveal which accounts exist. */
    async sendPasswordReset(email, language) {
      auth.languageCode = language;
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (error) {
        if (error.code !== 'auth/user-not-found') throwServiceError(error);
      }
    },

    async signOut() {
      await signOut(auth).catch(throwServiceError);
    },
  };
}
