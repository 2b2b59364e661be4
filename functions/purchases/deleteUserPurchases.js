import { buildPurchasesQuery } from './purchaseDocuments.js';

/**
 * Erases the purchases of `uid`. The store keeps billing after an account is deleted, so each leaves an
 * empty tombstone that lets the buyer restore it to a new account.
 */
export async function deleteUserPurchases({ firestore }, uid) {
  const purchases = await buildPurchasesQuery(firestore, [uid]).get();
  await Promise.all(purchases.docs.map((purchase) => purchase.ref.set({ userId: null })));
}
