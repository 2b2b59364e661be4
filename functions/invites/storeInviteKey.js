import { z } from 'zod';

import { requireHouseholdRef } from '../households/membership.js';
import { CallableError } from '../shared/CallableError.js';
import { encryptText } from '../shared/serverCrypto.js';
import { getInviteKeyRef, hashInviteCode, inviteCodeSchema } from './inviteDocuments.js';

export const storeInviteKeySchema = z.strictObject({
  code: inviteCodeSchema,
  wrappedKey: z.string().min(1).max(512).pipe(z.base64()),
});

/** The code alone is short enough to guess offline, so `wrappedKey` is encrypted again before storing. */
export async function storeInviteKey(dependencies, caller, { code, wrappedKey }) {
  const { firestore, getServerSecret } = dependencies;

  await firestore.runTransaction(async (transaction) => {
    const householdRef = await requireHouseholdRef(firestore, transaction, caller.uid);
    const inviteKey = await transaction.get(getInviteKeyRef(householdRef));
    if (inviteKey.get('codeHash') !== hashInviteCode(dependencies, code)) {
      throw new CallableError('inviteRevoked', 'code is not the outstanding invite of the household');
    }
    const encryptedKey = encryptText(getServerSecret(), inviteKey.ref.path, wrappedKey);
    transaction.update(inviteKey.ref, { encryptedKey });
  });
  return {};
}
