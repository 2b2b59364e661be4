import { CallableError } from '../shared/CallableError.js';

/** Returns the Auth record for `identifier` (`{ uid }` or `{ email }`), or null. */
export async function findAccount(auth, identifier) {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}

/**
 * Ends every session of `uid`. ID tokens outlive their refresh token by up to an hour, so the rules
 * and the callables also compare `auth_time` with `minAuthTime` (both in seconds). `minAuthTime` is the
 * next whole second, to include sessions begun in the current one. Resolves to that time in ms.
 */
export async function revokeSessions({ auth, firestore, clock }, uid) {
  await auth.revokeRefreshTokens(uid);
  const minAuthTime = Math.floor(clock.now() / 1000) + 1;
  await firestore.doc(`users/${uid}`).set({ minAuthTime }, { merge: true });
  return minAuthTime * 1000;
}

export async function requireSession({ firestore }, caller) {
  if (!caller.uid) {
    throw new CallableError('unauthenticated', 'The request has no ID token');
  }
  const user = await firestore.doc(`users/${caller.uid}`).get();
  const minAuthTime = user.get('minAuthTime') ?? 0;
  if (caller.authTime < minAuthTime) {
    throw new CallableError('sessionRevoked', 'auth_time is earlier than minAuthTime');
  }
}

/** Extends `requireSession` to refuse the unexpired ID token of a deleted account. */
export async function requireAccount(dependencies, caller) {
  await requireSession(dependencies, caller);
  const account = await findAccount(dependencies.auth, { uid: caller.uid });
  if (!account) {
    throw new CallableError('sessionRevoked', 'The account was deleted');
  }
}
