import { randomUUID } from 'node:crypto';

import { deleteUserPurchases } from '../../../functions/purchases/deleteUserPurchases';
import { getAccountToken } from '../../../functions/purchases/purchaseDocuments';
import { DAY_MS } from '../../../functions/shared/durations';
import { buildRateLimitsQuery, RATE_LIMITS } from '../../../functions/shared/rateLimits';
import { readFields } from '../support/documents';
import { getOutcome } from '../support/outcomes';
import { createTestServer, createUser } from '../support/testServer';
import { EXPIRES_AT, startGooglePlay } from './support/googlePlay';

jest.mock('firebase-functions/logger');

let server;
let googlePlay;
let buyer;
let householdPath;
let purchase;

beforeEach(async () => {
  server = createTestServer();
  googlePlay = await startGooglePlay();
  server.dependencies.purchaseVerifiers = { googlePlay: googlePlay.verifier };
  ({ creator: buyer, householdPath } = await server.createSoloHousehold());
  purchase = { store: 'googlePlay', reference: randomUUID() };
  setStoreStatus({ state: 'ACTIVE' });
});

function setStoreStatus(fields) {
  googlePlay.setSubscription({ accountToken: getAccountToken(buyer.uid), ...fields });
}

const submitPurchase = (user = buyer) => getOutcome(server.call('setEntitlement', user, { purchase }));
const recheckPurchases = (user = buyer) => getOutcome(server.call('setEntitlement', user));

async function readEntitlement() {
  const { entitlement, entitlementExpiresAt } = await readFields(householdPath);
  return { entitlement, expiresAt: entitlementExpiresAt?.toMillis() ?? null };
}

async function createUserInOtherHousehold() {
  const { creator } = await server.createSoloHousehold();
  return creator;
}

describe('a submitted purchase', () => {
  test('makes the household Pro until the expiry that the store reports', async () => {
    await submitPurchase();

    expect(await readEntitlement()).toEqual({ entitlement: 'pro', expiresAt: EXPIRES_AT });
  });

  test('is described on the household without its reference', async () => {
    await submitPurchase();

    const { subscription } = await readFields(householdPath);
    expect(subscription).toEqual({
      subscriberId: buyer.uid,
      store: 'googlePlay',
      planId: 'monthly',
      isTrial: false,
      willRenew: true,
    });
  });

  test.each([
    ['expired', { state: 'EXPIRED' }, 'ok'],
    ['cancelled and past its expiry', { state: 'CANCELED', expiresAt: 1000 }, 'ok'],
    ['pending', { state: 'PENDING', lineItem: { expiryTime: undefined } }, 'purchasePending'],
    ['for another product', { lineItem: { productId: 'other_product' } }, 'purchaseInvalid'],
    ['from another account', { accountToken: getAccountToken('other-uid') }, 'purchaseOtherAccount'],
  ])('grants nothing when it is %s', async (_description, status, expectedOutcome) => {
    setStoreStatus(status);

    expect(await submitPurchase()).toBe(expectedOutcome);
    expect(await readEntitlement()).toEqual({ entitlement: 'free', expiresAt: null });
  });

  test('without an account token belongs to the first account that submits it', async () => {
    setStoreStatus({ accountToken: undefined });
    const otherUser = await createUserInOtherHousehold();

    expect(await submitPurchase(buyer)).toBe('ok');
    expect(await submitPurchase(otherUser)).toBe('purchaseOtherAccount');
  });

  test('can move to a new account after the buyer deletes theirs', async () => {
    await submitPurchase();
    await server.call('deleteAccount', buyer);

    const reply = await server.call('setEntitlement', await createUserInOtherHousehold(), { purchase });

    expect(reply.entitlement).toBe('pro');
  });

  test('retires the purchase that it replaces', async () => {
    await submitPurchase();
    setStoreStatus({ linkedPurchaseToken: purchase.reference, expiresAt: EXPIRES_AT - DAY_MS });
    purchase.reference = randomUUID();

    await submitPurchase();

    expect(await readEntitlement()).toMatchObject({ expiresAt: EXPIRES_AT - DAY_MS });
  });

  test('is refused for a caller with no household', async () => {
    expect(await submitPurchase(await createUser())).toBe('notMember');
  });
});

describe('acknowledgement', () => {
  beforeEach(() => setStoreStatus({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' }));

  test('is sent for a new purchase', async () => {
    await submitPurchase();

    expect(googlePlay.countAcknowledgements()).toBe(1);
  });

  test('is not sent for a purchase from another account', async () => {
    await submitPurchase(await createUserInOtherHousehold());

    expect(googlePlay.countAcknowledgements()).toBe(0);
  });

  test('is sent again by the recheck after a failure', async () => {
    googlePlay.acknowledgeStatuses = [409];
    expect(await submitPurchase()).toBe('ok');

    await recheckPurchases();

    expect(googlePlay.countAcknowledgements()).toBe(2);
  });
});

describe('a recheck', () => {
  beforeEach(() => submitPurchase());

  test('by the partner picks up a renewal', async () => {
    const partner = await createUser();
    await server.call('joinHousehold', partner, { code: await server.issueInvite(buyer) });
    setStoreStatus({ expiresAt: EXPIRES_AT + 30 * DAY_MS });

    await recheckPurchases(partner);

    expect(await readEntitlement()).toEqual({ entitlement: 'pro', expiresAt: EXPIRES_AT + 30 * DAY_MS });
  });

  test('keeps the past expiry of a lapsed household', async () => {
    server.advanceClock(EXPIRES_AT - server.dependencies.clock.now() + DAY_MS);
    setStoreStatus({ state: 'EXPIRED' });

    await recheckPurchases();

    expect(await readEntitlement()).toEqual({ entitlement: 'free', expiresAt: EXPIRES_AT });
  });

  test('ends Pro at once when the store revoked the purchase', async () => {
    setStoreStatus({ state: 'EXPIRED' });

    await recheckPurchases();

    expect(await readEntitlement()).toEqual({
      entitlement: 'free',
      expiresAt: server.dependencies.clock.now(),
    });
  });

  test('leaves the tier unchanged during a store outage', async () => {
    googlePlay.response = { status: 503 };

    expect(await recheckPurchases()).toBe('verificationUnavailable');
    expect(await readEntitlement()).toEqual({ entitlement: 'pro', expiresAt: EXPIRES_AT });
  });

  test('does not bring back a purchase that was erased while the store answered', async () => {
    const { verifyPurchase } = googlePlay.verifier;
    googlePlay.verifier.verifyPurchase = async (reference) => {
      await deleteUserPurchases(server.dependencies, buyer.uid);
      return verifyPurchase(reference);
    };

    await recheckPurchases();

    expect(await readEntitlement()).toMatchObject({ entitlement: 'free' });
  });
});

test('replies with the account token for the next purchase', async () => {
  const reply = await server.call('setEntitlement', buyer, { purchase: null });

  expect(reply).toEqual({ entitlement: 'free', accountToken: getAccountToken(buyer.uid) });
});

test('refuses a tier sent by the client', async () => {
  const outcome = await getOutcome(server.call('setEntitlement', buyer, { entitlement: 'pro' }));

  expect(outcome).toBe('invalidArgument');
});

describe('a user at the rate limit', () => {
  beforeEach(async () => {
    jest.replaceProperty(RATE_LIMITS.entitlementChecksPerUser, 'maxCount', 1);
    await recheckPurchases();
  });

  afterEach(() => jest.restoreAllMocks());

  test('is refused before the store is asked', async () => {
    const verifyPurchase = jest.spyOn(googlePlay.verifier, 'verifyPurchase');

    expect(await submitPurchase()).toBe('rateLimited');
    expect(verifyPurchase).not.toHaveBeenCalled();
  });

  test('is served again in the next window', async () => {
    server.advanceClock(RATE_LIMITS.entitlementChecksPerUser.windowMs);

    expect(await submitPurchase()).toBe('ok');
  });

  test('leaves no counter after deleting the account', async () => {
    await server.call('deleteAccount', buyer);

    const counters = await buildRateLimitsQuery(server.dependencies, buyer.uid).get();
    expect(counters.size).toBe(0);
  });
});
