import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { findInviteRef, getInviteKeyRef, inviteCodeSchema } from '../invites/inviteDocuments.js';
import { refreshEntitlement } from '../purchases/refreshEntitlement.js';
import { CallableError } from '../shared/CallableError.js';
import { enforceRateLimit } from '../shared/rateLimits.js';
import { runOptimisticUpdate } from '../shared/runOptimisticUpdate.js';
import { decryptText } from '../shared/serverCrypto.js';
import { cleanUpFormerHouseholds, findUserHousehold, removeMember, setUserHousehold } from './membership.js';

const MAX_MEMBER_COUNT = 2;

export const joinHouseholdSchema = z.strictObject({
  code: inviteCodeSchema,
  replaceSoloHousehold: z.boolean().nullish(),
});

/** Returns the error code of the first check that fails, or null if `uid` may use the invite. */
function findRefusalCode({ invite, inviteKey, household, uid, now }) {
  if (!invite.exists || !household.exists) {
    return 'inviteUnknown';
  }
  const { expiresAt, usedBy } = invite.data();
  const { memberIds } = household.data();
  const hasWrappedKey = inviteKey.get('codeHash') === invite.id && inviteKey.get('encryptedKey') !== null;

  if (expiresAt.toMillis() <= now) {
    return 'inviteExpired';
  }
  if (memberIds.length >= MAX_MEMBER_COUNT && !memberIds.includes(uid)) {
    return 'householdFull';
  }
  if (usedBy && usedBy !== uid) {
    return 'inviteUsed';
  }
  if (!hasWrappedKey) {
    return usedBy ? 'inviteUsed' : 'inviteRevoked';
  }
  return null;
}

function assertReplaceable(currentHousehold, replaceSoloHousehold) {
  if (currentHousehold.get('memberIds').length > 1) {
    throw new CallableError('alreadyInHousehold', 'The caller shares another household');
  }
  if (!replaceSoloHousehold) {
    throw new CallableError('soloHouseholdExists', 'The caller has a household; set replaceSoloHousehold');
  }
}

/**
 * Marks the invite used and adds `uid` to its household, in one transaction. It locks only the caller's own
 * documents, and fails its precondition if the invite or its household changes before the commit. A new
 * invite changes neither, so it does not stop a call that has already read the wrapped key.
 */
function redeemInvite({ firestore, clock, getServerSecret }, { inviteRef, uid, replaceSoloHousehold }) {
  const householdRef = inviteRef.parent.parent;
  const inviteKeyRef = getInviteKeyRef(householdRef);

  return firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(firestore.doc(`users/${uid}`));
    const [invite, inviteKey, household] = await firestore.getAll(inviteRef, inviteKeyRef, householdRef);
    const refusalCode = findRefusalCode({ invite, inviteKey, household, uid, now: clock.now() });
    if (refusalCode) {
      throw new CallableError(refusalCode, `The invite was refused with ${refusalCode}`);
    }

    if (user.get('householdId') !== household.id) {
      const currentHousehold = await findUserHousehold(firestore, transaction, user);
      if (currentHousehold) {
        assertReplaceable(currentHousehold, replaceSoloHousehold);
        removeMember(transaction, currentHousehold, user);
      }
      const memberIds = FieldValue.arrayUnion(uid);
      transaction.update(householdRef, { memberIds }, { lastUpdateTime: household.updateTime });
      setUserHousehold(transaction, user, household.id);
    }
    transaction.update(inviteRef, { usedBy: uid }, { lastUpdateTime: invite.updateTime });

    return {
      householdId: household.id,
      wrappedKey: decryptText(getServerSecret(), inviteKeyRef.path, inviteKey.get('encryptedKey')),
      salt: invite.get('salt'),
    };
  });
}

/** Also serves a member unlocking a new phone. A repeated call succeeds until `eraseInviteKey`. */
export async function joinHousehold(dependencies, caller, { code, replaceSoloHousehold }) {
  const { uid, ipAddress } = caller;
  await enforceRateLimit(dependencies, 'joinsPerUser', uid);
  await enforceRateLimit(dependencies, 'joinsPerIp', ipAddress);

  const inviteRef = await findInviteRef(dependencies, code);
  if (!inviteRef) {
    throw new CallableError('inviteUnknown', 'code matches no invite');
  }
  const result = await runOptimisticUpdate(() =>
    redeemInvite(dependencies, { inviteRef, uid, replaceSoloHousehold }),
  );
  await refreshEntitlement(dependencies, result.householdId);
  await cleanUpFormerHouseholds(dependencies, uid);
  return result;
}
