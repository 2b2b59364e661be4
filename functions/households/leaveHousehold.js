import { cleanUpFormerHouseholds, findUserHousehold, removeMember } from './membership.js';

/** Succeeds for a caller with no household, so that a retry finishes an interrupted call. */
export async function leaveHousehold(dependencies, caller) {
  const { firestore } = dependencies;

  await firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(firestore.doc(`users/${caller.uid}`));
    const household = await findUserHousehold(firestore, transaction, user);
    if (household) {
      removeMember(transaction, household, user);
    }
  });
  await cleanUpFormerHouseholds(dependencies, caller.uid);
  return {};
}
