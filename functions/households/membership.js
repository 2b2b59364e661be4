import { FieldValue } from 'firebase-admin/firestore';

import { getInviteKeyRef } from '../invites/inviteDocuments.js';
import { refreshEntitlement } from '../purchases/refreshEntitlement.js';
import { CallableError } from '../shared/CallableError.js';

/** Reads the household reference of `uid` in `transaction`, or throws `notMember`. */
export async function requireHouseholdRef(firestore, transaction, uid) {
  const user = await transaction.get(firestore.doc(`users/${uid}`));
  const householdId = user.get('householdId');
  if (!householdId) {
    throw new CallableError('notMember', 'The caller has no household');
  }
  return firestore.doc(`households/${householdId}`);
}

/** Reads the household of the `user` snapshot in `transaction`. Returns null if the user has none. */
export async function findUserHousehold(firestore, transaction, user) {
  const householdId = user.get('householdId');
  return householdId ? transaction.get(firestore.doc(`households/${householdId}`)) : null;
}

/** `user` is a snapshot of a document that may not exist yet. */
export function setUserHousehold(transaction, user, householdId) {
  const createdAt = user.get('createdAt') ?? FieldValue.serverTimestamp();
  transaction.set(user.ref, { householdId, createdAt }, { merge: true });
}

/**
 * Removes `user` from `household` (both snapshots) and revokes its invite. Call
 * `cleanUpFormerHouseholds` after the commit.
 */
export function removeMember(transaction, household, user) {
  transaction.update(household.ref, { memberIds: FieldValue.arrayRemove(user.id) });
  transaction.delete(getInviteKeyRef(household.ref));
  transaction.update(user.ref, {
    householdId: null,
    formerHouseholdIds: FieldValue.arrayUnion(household.id),
  });
}

/** Returns the households that `uid` left and that may still hold their documents. */
export async function getFormerHouseholdIds(firestore, uid) {
  const user = await firestore.doc(`users/${uid}`).get();
  return user.get('formerHouseholdIds') ?? [];
}

/** Deletes the household document last, so that nobody can create it again over records that remain. */
async function deleteHousehold(firestore, householdRef) {
  for (const collectionRef of await householdRef.listCollections()) {
    await firestore.recursiveDelete(collectionRef);
  }
  await householdRef.delete();
}

/**
 * Recomputes the tier of each former household of `uid`, or deletes it if no member is left. A
 * household is too large to delete atomically, so its id stays in `formerHouseholdIds` for a retry.
 */
export async function cleanUpFormerHouseholds(dependencies, uid) {
  const { firestore } = dependencies;
  const userRef = firestore.doc(`users/${uid}`);

  for (const householdId of await getFormerHouseholdIds(firestore, uid)) {
    const household = await firestore.doc(`households/${householdId}`).get();
    const memberIds = household.get('memberIds') ?? [];
    if (memberIds.length > 0) {
      await refreshEntitlement(dependencies, householdId);
    } else {
      await deleteHousehold(firestore, household.ref);
      await userRef.update({ formerHouseholdIds: FieldValue.arrayRemove(householdId) });
    }
  }
}
