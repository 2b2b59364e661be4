import { z } from 'zod';

import { refreshEntitlement } from '../purchases/refreshEntitlement.js';
import { CallableError } from '../shared/CallableError.js';
import { setUserHousehold } from './membership.js';

export const createHouseholdSchema = z.strictObject({
  householdId: z.string().regex(/^[A-Za-z0-9-]{1,200}$/),
});

/** The phone chooses `householdId`, so that it can store the key first. A repeated call succeeds. */
export async function createHousehold(dependencies, caller, { householdId }) {
  const { firestore } = dependencies;
  const userRef = firestore.doc(`users/${caller.uid}`);
  const householdRef = firestore.doc(`households/${householdId}`);

  await firestore.runTransaction(async (transaction) => {
    const [user, household] = await transaction.getAll(userRef, householdRef);
    const currentHouseholdId = user.get('householdId');
    if (currentHouseholdId === householdId) {
      return;
    }
    if (currentHouseholdId) {
      throw new CallableError('alreadyInHousehold', 'The caller is a member of another household');
    }
    if (household.exists) {
      throw new CallableError('invalidArgument', 'householdId is already in use');
    }

    transaction.create(householdRef, {
      memberIds: [caller.uid],
      createdBy: caller.uid,
      entitlement: 'free',
      entitlementExpiresAt: null,
      subscription: null,
      keyVersion: 1,
    });
    setUserHousehold(transaction, user, householdId);
  });
  await refreshEntitlement(dependencies, householdId);
  return { householdId };
}
