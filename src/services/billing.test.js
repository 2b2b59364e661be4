import { PLAN_IDS_BY_PRODUCT_ID } from '../../functions/purchases/products';
import { createBillingService } from './billing';

const ANNUAL_PHASE = { priceMicros: 49_990_000, displayPrice: '49,99 €', currency: 'EUR', period: 'P1Y' };
const BASE_OFFER = { productId: 'zeroward_pro_annual', offerToken: 'base', pricingPhases: [ANNUAL_PHASE] };

function buildIntroductoryOffer({ priceMicros = 0, period = 'P1W' } = {}) {
  const introductoryPhase = { ...ANNUAL_PHASE, priceMicros, period };
  return { ...BASE_OFFER, offerToken: 'introductory', pricingPhases: [introductoryPhase, ANNUAL_PHASE] };
}

function createBilling({ offers = [BASE_OFFER], ...nativeMethods } = {}) {
  return createBillingService({ store: 'googlePlay', getOffers: async () => offers, ...nativeMethods });
}

describe('getPlans', () => {
  test('returns the price as the store formats it', async () => {
    expect(await createBilling().getPlans()).toEqual([
      { id: 'annual', displayPrice: '49,99 €', priceMicros: 49_990_000, currency: 'EUR', trial: null },
    ]);
  });

  test('requests the products that the server accepts', async () => {
    const getOffers = jest.fn().mockResolvedValue([BASE_OFFER]);

    await createBilling({ getOffers }).getPlans();

    expect(getOffers).toHaveBeenCalledWith([...PLAN_IDS_BY_PRODUCT_ID.keys()]);
  });

  test.each([
    ['P3D', { unit: 'day', count: 3 }],
    ['P1W', { unit: 'day', count: 7 }],
    ['P4W2D', { unit: 'day', count: 30 }],
    ['P1M', { unit: 'month', count: 1 }],
    ['P1Y', { unit: 'month', count: 12 }],
  ])('reads a free phase of %s as a trial before the recurring price', async (period, trial) => {
    const billing = createBilling({ offers: [BASE_OFFER, buildIntroductoryOffer({ period })] });

    expect(await billing.getPlans()).toMatchObject([{ trial, priceMicros: 49_990_000 }]);
  });

  test('does not report a discounted introductory phase as a trial', async () => {
    const billing = createBilling({ offers: [buildIntroductoryOffer({ priceMicros: 990_000 })] });

    expect(await billing.getPlans()).toMatchObject([{ trial: null }]);
  });

  test('reports the store as unavailable when it has no offers', async () => {
    const billing = createBilling({ offers: [] });

    await expect(billing.getPlans()).rejects.toMatchObject({ code: 'storeUnavailable' });
  });
});

describe('purchase', () => {
  test('buys the trial offer with the account token', async () => {
    const purchase = jest.fn().mockResolvedValue('token-1');
    const billing = createBilling({ offers: [BASE_OFFER, buildIntroductoryOffer()], purchase });

    await billing.purchase('annual', 'account-1');

    expect(purchase).toHaveBeenCalledWith({
      productId: 'zeroward_pro_annual',
      offerToken: 'introductory',
      accountToken: 'account-1',
    });
  });

  test('returns the store and its purchase reference', async () => {
    const billing = createBilling({ purchase: async () => 'token-1' });

    expect(await billing.purchase('annual')).toEqual({ store: 'googlePlay', reference: 'token-1' });
  });

  test.each([
    ['ERR_CANCELLED', 'purchaseCancelled'],
    ['ERR_PENDING', 'purchasePending'],
    ['ERR_ALREADY_OWNED', 'purchaseAlreadyOwned'],
    ['ERR_STORE', 'purchaseFailed'],
  ])('maps native error %s to %s', async (nativeCode, code) => {
    const billing = createBilling({ purchase: jest.fn().mockRejectedValue({ code: nativeCode }) });

    await expect(billing.purchase('annual')).rejects.toMatchObject({ code });
  });
});

test('restore returns the purchase found after a store sync', async () => {
  const billing = createBilling({ restorePurchaseReferences: async () => ['token-1'] });

  expect(await billing.restore()).toEqual({ store: 'googlePlay', reference: 'token-1' });
});

test('getEntitlement returns null when the store account has no subscription', async () => {
  const billing = createBilling({ getPurchaseReferences: async () => [] });

  expect(await billing.getEntitlement()).toBeNull();
});

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  '%s reports the store as unavailable without the native module',
  async (methodName) => {
    const billing = createBillingService(null);

    await expect(billing[methodName]()).rejects.toMatchObject({ code: 'storeUnavailable' });
  },
);
