import { z } from 'zod';

import { computeKeyedHash } from '../shared/serverCrypto.js';

export const inviteCodeSchema = z
  .string()
  .max(32)
  .transform((code) => code.toUpperCase().replace(/[\s-]/g, ''));

export function hashInviteCode({ getServerSecret }, code) {
  return computeKeyedHash(getServerSecret(), 'inviteCode', code);
}

/** Returns the reference of the invite with `code` in any household, or null. */
export async function findInviteRef(dependencies, code) {
  const invites = await dependencies.firestore
    .collectionGroup('invites')
    .where('codeHash', '==', hashInviteCode(dependencies, code))
    .limit(1)
    .get();
  return invites.empty ? null : invites.docs[0].ref;
}

/**
 * The one document that holds a household's wrapped key. Overwriting or deleting it revokes the
 * outstanding invite. It is separate from the invite so that its TTL policy erases the key on expiry,
 * while the invite remains to report why the code no longer works.
 */
export function getInviteKeyRef(householdRef) {
  return householdRef.collection('inviteKeys').doc('current');
}
