import { createHash } from 'node:crypto';

import { v5 as createNameBasedUuid } from 'uuid';

// Changing this namespace would detach every existing purchase from its account.
const ACCOUNT_TOKEN_NAMESPACE = '6f1c0b0e-5a53-4c0c-9d0b-2f7f4e8a91d3';

/** Returns the UUID that the app attaches to a purchase by `uid` and that the store reports back. */
export function getAccountToken(uid) {
  return createNameBasedUuid(uid, ACCOUNT_TOKEN_NAMESPACE);
}

function getPurchaseRef(firestore, store, purchaseId) {
  const purchaseHash = createHash('sha256').update(purchaseId).digest('hex');
  return firestore.doc(`purchases/${store}_${purchaseHash}`);
}

export function buildPurchasesQuery(firestore, userIds) {
  return firestore.collection('purchases').where('userId', 'in', userIds);
}

function canClaimPurchase(uid, accountToken, purchaseDocument) {
  if (accountToken === getAccountToken(uid)) {
    return true;
  }
  if (purchaseDocument.exists) {
    return [uid, null].includes(purchaseDocument.get('userId'));
  }
  // A purchase made outside the app, such as a redeemed offer code, has no account token.
  return accountToken === null;
}

/**
 * Stores `verifiedPurchase` as belonging to `userId`. Resolves to false if it belongs to another account.
 * A recheck passes the `updateTime` that it read, so that it cannot undo a write made in the meantime.
 */
export function claimPurchase(firestore, { userId, store, reference, updateTime }, verifiedPurchase) {
  const { purchaseId, replacedPurchaseId, accountToken } = verifiedPurchase;
  const { planId, state, expiresAt, isTrial, willRenew } = verifiedPurchase;
  const purchaseRef = getPurchaseRef(firestore, store, purchaseId);

  return firestore.runTransaction(async (transaction) => {
    const purchaseDocument = await transaction.get(purchaseRef);
    const isStale = updateTime && !purchaseDocument.updateTime?.isEqual(updateTime);
    if (isStale || !canClaimPurchase(userId, accountToken, purchaseDocument)) {
      return false;
    }
    transaction.set(purchaseRef, { userId, store, reference, planId, state, expiresAt, isTrial, willRenew });
    if (replacedPurchaseId) {
      transaction.delete(getPurchaseRef(firestore, store, replacedPurchaseId));
    }
    return true;
  });
}
