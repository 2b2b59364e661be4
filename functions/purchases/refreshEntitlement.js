import { Timestamp } from 'firebase-admin/firestore';

import { buildPurchasesQuery } from './purchaseDocuments.js';

function findLastExpiring(purchases) {
  return [...purchases].sort((left, right) => right.expiresAt - left.expiresAt)[0];
}

function describeSubscription({ userId, store, planId, isTrial, willRenew }) {
  return { subscriberId: userId, store, planId, isTrial, willRenew };
}

function buildEntitlementFields(purchases, previousExpiresAt, now) {
  const activePurchases = purchases.filter(({ state, expiresAt }) => state === 'active' && expiresAt > now);
  const activePurchase = findLastExpiring(activePurchases);
  if (activePurchase) {
    return {
      entitlement: 'pro',
      entitlementExpiresAt: Timestamp.fromMillis(activePurchase.expiresAt),
      subscription: describeSubscription(activePurchase),
    };
  }

  // A past expiry tells a lapsed household from one that never subscribed.
  const lapsedAt = previousExpiresAt && Timestamp.fromMillis(Math.min(previousExpiresAt.toMillis(), now));
  const lastPurchase = findLastExpiring(purchases);
  return {
    entitlement: 'free',
    entitlementExpiresAt: lapsedAt ?? null,
    subscription: lastPurchase ? describeSubscription(lastPurchase) : null,
  };
}

/**
 * Recomputes `entitlement`, `entitlementExpiresAt` and `subscription` of a household from its members' stored
 * purchases, without contacting a store. Resolves to the entitlement, 'pro' or 'free'.
 */
export function refreshEntitlement({ firestore, clock }, householdId) {
  return firestore.runTransaction(async (transaction) => {
    const household = await transaction.get(firestore.doc(`households/${householdId}`));
    const memberIds = household.get('memberIds') ?? [];
    if (memberIds.length === 0) {
      return 'free';
    }

    const snapshot = await transaction.get(buildPurchasesQuery(firestore, memberIds));
    const purchases = snapshot.docs.map((purchase) => purchase.data());
    const fields = buildEntitlementFields(purchases, household.get('entitlementExpiresAt'), clock.now());
    transaction.update(household.ref, fields);
    return fields.entitlement;
  });
}
