/**
 * Returns a purchase for `setEntitlement` whose reference carries its own store status. Only
 * dev/functions/purchaseVerifier.js accepts it. Purchases with the same `accountToken` are one subscription,
 * so a later one with a past `expiresAt` (ms) lapses it.
 */
export function buildFakePurchase({ accountToken, expiresAt, planId = 'annual', isTrial = false }) {
  return { store: 'appStore', reference: JSON.stringify({ accountToken, expiresAt, planId, isTrial }) };
}
