import { z } from 'zod';

import { requireHouseholdRef } from '../households/membership.js';
import { getInviteKeyRef, hashInviteCode, inviteCodeSchema } from './inviteDocuments.js';

export const eraseInviteKeySchema = z.strictObject({ code: inviteCodeSchema });

/** Does nothing if the key of `code` is already erased or a newer invite has replaced it. */
export async function eraseInviteKey(dependencies, caller, { code }) {
  const { firestore } = dependencies;

  await firestore.runTransaction(async (transaction) => {
    const householdRef = await requireHouseholdRef(firestore, transaction, caller.uid);
    const inviteKey = await transaction.get(getInviteKeyRef(householdRef));
    if (inviteKey.get('codeHash') === hashInviteCode(dependencies, code)) {
      transaction.delete(inviteKey.ref);
    }
  });
  return {};
}
