import { ServiceError } from '../../services/ServiceError';

// Refusals that a later attempt cannot fix by itself, and that have their own explanation.
const FINAL_REFUSAL_CODES = ['purchaseOtherAccount', 'purchasePending'];

/** The store has charged by now, so a failure must not read as a failed payment. */
async function activatePurchase(functions, purchase) {
  let reply;
  try {
    reply = await functions.call('setEntitlement', { purchase });
  } catch (error) {
    throw FINAL_REFUSAL_CODES.includes(error.code)
      ? error
      : new ServiceError('activationDelayed', { cause: error });
  }
  if (reply.entitlement !== 'pro') {
    throw new ServiceError('activationDelayed');
  }
}

/** Buys `planId`, unless the server finds that the household or this store account already subscribes. */
export async function purchasePlan({ billing, functions }, planId) {
  const ownedPurchase = await billing.getEntitlement();
  const { entitlement, accountToken } = await functions.call('setEntitlement', { purchase: ownedPurchase });
  if (entitlement === 'pro') {
    return;
  }
  const purchase = await billing.purchase(planId, accountToken);
  await activatePurchase(functions, purchase);
}

/**
 * Has the server recheck the household's subscription, if `hasSubscription`. Unless that finds it active,
 * reports a store purchase that the server may have missed, such as one approved while the app was closed.
 */
export async function recheckEntitlement({ billing, functions }, hasSubscription) {
  if (hasSubscription) {
    const { entitlement } = await functions.call('setEntitlement', {});
    if (entitlement === 'pro') {
      return;
    }
  }
  const purchase = await billing.getEntitlement();
  if (purchase) {
    await functions.call('setEntitlement', { purchase });
  }
}
