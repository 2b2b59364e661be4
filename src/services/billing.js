import { ServiceError } from './ServiceError';

const PRODUCT_IDS = { annual: 'zeroward_pro_annual', monthly: 'zeroward_pro_monthly' };

const ERROR_CODES_BY_NATIVE_CODE = {
  ERR_CANCELLED: 'purchaseCancelled',
  ERR_PENDING: 'purchasePending',
  ERR_ALREADY_OWNED: 'purchaseAlreadyOwned',
};

const PERIODS_BY_DESIGNATOR = {
  D: { unit: 'day', count: 1 },
  W: { unit: 'day', count: 7 },
  M: { unit: 'month', count: 1 },
  Y: { unit: 'month', count: 12 },
};

/** Converts an ISO 8601 duration such as 'P1M' or 'P1W3D' to a count of days or of months. */
function parsePeriod(isoDuration) {
  const period = { unit: 'day', count: 0 };
  for (const [, value, designator] of isoDuration.matchAll(/(\d+)([DWMY])/g)) {
    const { unit, count } = PERIODS_BY_DESIGNATOR[designator];
    period.unit = unit;
    period.count += Number(value) * count;
  }
  return period;
}

function hasFreeTrial(offer) {
  return offer.pricingPhases[0].priceMicros === 0;
}

/** Returns the free-trial offer of `planId` if the account is eligible for one, else its first offer. */
function findOffer(offers, planId) {
  const planOffers = offers.filter((offer) => offer.productId === PRODUCT_IDS[planId]);
  return planOffers.find(hasFreeTrial) ?? planOffers[0];
}

function buildPlan(planId, offer) {
  const { displayPrice, priceMicros, currency } = offer.pricingPhases.at(-1);
  const trial = hasFreeTrial(offer) ? parsePeriod(offer.pricingPhases[0].period) : null;
  return { id: planId, displayPrice, priceMicros, currency, trial };
}

/**
 * The BillingService on `nativeModule` (modules/store-billing), which is `null` in a build without it.
 * A purchase is `{ store, reference }` and grants nothing until `setEntitlement` has verified it.
 */
export function createBillingService(nativeModule) {
  async function callStore(sendRequest, defaultErrorCode = 'storeUnavailable') {
    if (!nativeModule) {
      throw new ServiceError('storeUnavailable');
    }
    try {
      return await sendRequest();
    } catch (error) {
      throw new ServiceError(ERROR_CODES_BY_NATIVE_CODE[error.code] ?? defaultErrorCode, { cause: error });
    }
  }

  async function fetchOffers(productIds) {
    const offers = await callStore(() => nativeModule.getOffers(productIds));
    if (offers.length === 0) {
      throw new ServiceError('storeUnavailable');
    }
    return offers;
  }

  function buildPurchase(reference) {
    return reference ? { store: nativeModule.store, reference } : null;
  }

  return {
    /** Resolves to `[{ id, displayPrice, priceMicros, currency, trial: null | { unit, count } }]`. */
    async getPlans() {
      const offers = await fetchOffers(Object.values(PRODUCT_IDS));
      return Object.keys(PRODUCT_IDS).flatMap((planId) => {
        const offer = findOffer(offers, planId);
        return offer ? [buildPlan(planId, offer)] : [];
      });
    },

    /** Shows the store's payment sheet. `accountToken` is the server's UUID for the signed-in user. */
    async purchase(planId, accountToken) {
      const offers = await fetchOffers([PRODUCT_IDS[planId]]);
      const { productId, offerToken } = findOffer(offers, planId);
      const request = { productId, offerToken, accountToken };
      return buildPurchase(await callStore(() => nativeModule.purchase(request), 'purchaseFailed'));
    },

    /** Resolves to the store account's active purchase or `null`. May prompt for store sign-in. */
    async restore() {
      const [reference] = await callStore(() => nativeModule.restorePurchaseReferences());
      return buildPurchase(reference);
    },

    /** Resolves to the store account's active purchase or `null`, without prompting. */
    async getEntitlement() {
      const [reference] = await callStore(() => nativeModule.getPurchaseReferences());
      return buildPurchase(reference);
    },
  };
}
