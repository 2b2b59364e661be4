import { EXPIRES_AT, startGooglePlay } from './support/googlePlay';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.zeroward/purchases';

let googlePlay;

beforeEach(async () => {
  googlePlay = await startGooglePlay();
});

function verifySubscription(fields) {
  googlePlay.setSubscription(fields);
  return googlePlay.verifier.verifyPurchase('token-1');
}

describe('verifyPurchase', () => {
  test('reports an active subscription', async () => {
    expect(await verifySubscription({ accountToken: 'account-1' })).toMatchObject({
      purchaseId: 'token-1',
      planId: 'monthly',
      state: 'active',
      expiresAt: EXPIRES_AT,
      isTrial: false,
      willRenew: true,
      accountToken: 'account-1',
      needsAcknowledgement: false,
    });
  });

  test('looks the token up under the package name with the access token', async () => {
    await verifySubscription();

    expect(googlePlay.requests).toMatchObject([
      {
        url: `${PURCHASES_PATH}/subscriptionsv2/tokens/token-1`,
        headers: { authorization: 'Bearer access-token' },
      },
    ]);
  });

  test('reports a free trial', async () => {
    const purchase = await verifySubscription({ lineItem: { offerPhase: { freeTrial: {} } } });

    expect(purchase).toMatchObject({ state: 'active', isTrial: true });
  });

  test('keeps a cancelled subscription active without renewal', async () => {
    const purchase = await verifySubscription({ state: 'CANCELED', lineItem: { autoRenewingPlan: {} } });

    expect(purchase).toMatchObject({ state: 'active', willRenew: false });
  });

  test.each([
    ['IN_GRACE_PERIOD', 'active'],
    ['PENDING', 'pending'],
    ['EXPIRED', 'inactive'],
    ['ON_HOLD', 'inactive'],
    ['PAUSED', 'inactive'],
    ['UNSPECIFIED', 'inactive'],
  ])('reports state %s as %s', async (state, expectedState) => {
    expect(await verifySubscription({ state })).toMatchObject({ state: expectedState });
  });

  test('does not ask to acknowledge a pending purchase', async () => {
    const purchase = await verifySubscription({
      state: 'PENDING',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    });

    expect(purchase.needsAcknowledgement).toBe(false);
  });

  test('returns null for another product', async () => {
    expect(await verifySubscription({ lineItem: { productId: 'other_product' } })).toBeNull();
  });

  test.each([400, 404, 410])('returns null when Play answers %i', async (status) => {
    googlePlay.response = { status };

    expect(await googlePlay.verifier.verifyPurchase('token-1')).toBeNull();
  });

  test.each(['..', 'token/other', 'token?key=1'])(
    'sends no request for malformed token %s',
    async (token) => {
      expect(await googlePlay.verifier.verifyPurchase(token)).toBeNull();
      expect(googlePlay.requests).toEqual([]);
    },
  );

  test('rejects during an outage', async () => {
    googlePlay.response = { status: 503 };

    await expect(googlePlay.verifier.verifyPurchase('token-1')).rejects.toThrow('failed with 503');
  });
});

describe('acknowledgePurchase', () => {
  const purchase = { productId: 'zeroward_pro_monthly', purchaseId: 'token-1' };

  test('posts to the product and token', async () => {
    await googlePlay.verifier.acknowledgePurchase(purchase);

    expect(googlePlay.requests).toMatchObject([
      {
        method: 'POST',
        url: `${PURCHASES_PATH}/subscriptions/zeroward_pro_monthly/tokens/token-1:acknowledge`,
      },
    ]);
  });

  test('retries after a server error', async () => {
    googlePlay.acknowledgeStatuses = [503];

    await googlePlay.verifier.acknowledgePurchase(purchase);

    expect(googlePlay.countAcknowledgements()).toBe(2);
  });
});
