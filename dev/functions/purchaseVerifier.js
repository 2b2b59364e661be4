/** Trusts the status that dev/fakePurchase.js wrote into the reference. */
async function verifyPurchase(reference) {
  const { accountToken, expiresAt, planId, isTrial } = JSON.parse(reference);
  return {
    purchaseId: accountToken,
    planId,
    state: 'active',
    expiresAt,
    isTrial,
    willRenew: expiresAt > Date.now(),
    accountToken,
  };
}

export const fakePurchaseVerifiers = { appStore: { verifyPurchase }, googlePlay: { verifyPurchase } };
