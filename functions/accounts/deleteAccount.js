import { FieldValue } from 'firebase-admin/firestore';

import { leaveHousehold } from '../households/leaveHousehold.js';
import { getFormerHouseholdIds } from '../households/membership.js';
import { deleteUserPurchases } from '../purchases/deleteUserPurchases.js';
import { deleteRateLimits } from '../shared/rateLimits.js';
import { getEmailCodeRef } from '../signIn/emailCodes.js';
import { findAccount } from './sessions.js';

/** Replaces the profile and answers of `uid` with tombstones, which the partner's phone syncs. */
async function erasePersonalRecords(firestore, householdId, uid) {
  const householdRef = firestore.doc(`households/${householdId}`);
  const profiles = await householdRef.collection('profiles').where('recordId', '==', uid).get();
  const answers = await householdRef.collection('answers').where('ownerId', '==', uid).get();

  const tombstone = { payload: null, updatedAt: FieldValue.serverTimestamp() };
  await Promise.all([...profiles.docs, ...answers.docs].map((document) => document.ref.update(tombstone)));
}

/** Every step is idempotent and the sign-in is deleted last, so a retry finishes an interrupted call. */
export async function deleteAccount(dependencies, caller) {
  const { auth, firestore } = dependencies;
  const { uid } = caller;

  await leaveHousehold(dependencies, caller);
  for (const householdId of await getFormerHouseholdIds(firestore, uid)) {
    await erasePersonalRecords(firestore, householdId, uid);
  }
  await deleteUserPurchases(dependencies, uid);
  await deleteRateLimits(dependencies, uid);
  await firestore.doc(`users/${uid}`).delete();

  const account = await findAccount(auth, { uid });
  if (account?.email) {
    await getEmailCodeRef(dependencies, account.email).delete();
    await deleteRateLimits(dependencies, account.email);
  }
  if (account) {
    await auth.deleteUser(uid);
  }
  return {};
}
