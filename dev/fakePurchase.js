/**
 * Returns a purchase for `setEntitlement` whose reference carries its own store status. Only
 * dev/functions/purchaseVerifier.js accepts it. Purchases with the same `accountToken` are one subscription.
 */
export function buildFakePurchase({ accountToken, expiresAt, planId = 'annual', isTrial = false }) {
  return { store: 'appStore', reference: JSON.stringify({ accountToken, expiresAt, planId, isTrial }) };
}

/**
 * Gives the caller of `functions.call` a subscription until `expiresAt` (ms) through the real
 * `setEntitlement`, and resolves to its purchase. A past `expiresAt` lapses the caller's subscription.
 */
export async function setFakeSubscription(functions, expiresAt) {
  const { accountToken } = await functions.call('setEntitlement', {});
  const purchase = buildFakePurchase({ accountToken, expiresAt });
  await functions.call('setEntitlement', { purchase });
  return purchase;
}
