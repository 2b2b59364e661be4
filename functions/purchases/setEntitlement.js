import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { requireHouseholdRef } from '../households/membership.js';
import { CallableError } from '../shared/CallableError.js';
import { enforceRateLimit } from '../shared/rateLimits.js';
import { buildPurchasesQuery, claimPurchase, getAccountToken } from './purchaseDocuments.js';
import { refreshEntitlement } from './refreshEntitlement.js';

export const setEntitlementSchema = z.strictObject({
  purchase: z
    .strictObject({ store: z.enum(['appStore', 'googlePlay']), reference: z.string().min(1).max(4096) })
    .nullish(),
});

function requireHousehold(firestore, uid) {
  return firestore.runTransaction(
    async (transaction) => transaction.get(await requireHouseholdRef(firestore, transaction, uid)),
    { readOnly: true },
  );
}

async function verifyPurchase({ purchaseVerifiers }, { store, reference }) {
  try {
    return await purchaseVerifiers[store].verifyPurchase(reference);
  } catch (error) {
    logger.error('Purchase verification failed', { store, reason: error.message });
    throw new CallableError('verificationUnavailable', `Store ${store} did not answer`);
  }
}

/** A failure does not withhold Pro: the next recheck acknowledges the purchase again. */
async function acknowledgePurchase({ purchaseVerifiers }, store, verifiedPurchase) {
  try {
    await purchaseVerifiers[store].acknowledgePurchase(verifiedPurchase);
  } catch (error) {
    logger.error('Purchase acknowledgement failed', { store, reason: error.message });
  }
}

/** Stores the current status of `{ userId, store, reference }`. Resolves to a refusal code, or null. */
async function syncPurchase(dependencies, purchase) {
  const verifiedPurchase = await verifyPurchase(dependencies, purchase);
  if (!verifiedPurchase) {
    return 'purchaseInvalid';
  }
  if (!(await claimPurchase(dependencies.firestore, purchase, verifiedPurchase))) {
    return 'purchaseOtherAccount';
  }
  if (verifiedPurchase.needsAcknowledgement) {
    await acknowledgePurchase(dependencies, purchase.store, verifiedPurchase);
  }
  return verifiedPurchase.state === 'pending' ? 'purchasePending' : null;
}

async function registerPurchase(dependencies, purchase) {
  const refusalCode = await syncPurchase(dependencies, purchase);
  if (refusalCode) {
    throw new CallableError(refusalCode, `purchase.reference was refused with ${refusalCode}`);
  }
}

/** A stored purchase that is now refused keeps its last verified expiry. */
async function recheckPurchases(dependencies, memberIds) {
  const snapshot = await buildPurchasesQuery(dependencies.firestore, memberIds).get();
  const purchases = snapshot.docs.map((document) => ({
    ...document.data(),
    updateTime: document.updateTime,
  }));
  await Promise.all(purchases.map((purchase) => syncPurchase(dependencies, purchase)));
}

/**
 * Verifies `purchase` with its store and binds it to the caller. Without `purchase`, rechecks the stored
 * purchases of both members. The reply's `accountToken` must be attached to the caller's next purchase.
 */
export async function setEntitlement(dependencies, caller, { purchase }) {
  await enforceRateLimit(dependencies, 'entitlementChecksPerUser', caller.uid);
  const household = await requireHousehold(dependencies.firestore, caller.uid);

  if (purchase) {
    await registerPurchase(dependencies, { ...purchase, userId: caller.uid });
  } else {
    await recheckPurchases(dependencies, household.get('memberIds'));
  }
  const entitlement = await refreshEntitlement(dependencies, household.id);
  return { entitlement, accountToken: getAccountToken(caller.uid) };
}
