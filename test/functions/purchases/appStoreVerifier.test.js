import { generateKeyPairSync } from 'node:crypto';

import jwt from 'jsonwebtoken';

import { createStoreVerifiers } from '../../../functions/purchases/storeVerifiers';
import { startHttpServer } from './support/httpServer';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const NOT_FOUND_RESPONSE = { status: 404, body: { errorCode: 4040010 } };

const TRANSACTION = {
  originalTransactionId: '1000',
  bundleId: 'app.zeroward',
  productId: 'zeroward_pro_annual',
  expiresDate: 5000,
  appAccountToken: 'account-1',
};

beforeEach(() => {
  Object.assign(process.env, {
    APP_STORE_BUNDLE_ID: 'app.zeroward',
    APP_STORE_ISSUER_ID: 'issuer-1',
    APP_STORE_KEY_ID: 'key-1',
    APP_STORE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
});

function buildStatusResponse({ status = 1, transaction, renewal } = {}) {
  const signPayload = (payload) => jwt.sign(payload, privateKey, { algorithm: 'ES256' });
  const lastTransaction = {
    status,
    signedTransactionInfo: signPayload({ ...TRANSACTION, ...transaction }),
    signedRenewalInfo: signPayload({ autoRenewStatus: 1, ...renewal }),
  };
  return { status: 200, body: { data: [{ lastTransactions: [lastTransaction] }] } };
}

async function startAppStore(productionResponse, sandboxResponse = NOT_FOUND_RESPONSE) {
  const production = await startHttpServer(() => productionResponse);
  const sandbox = await startHttpServer(() => sandboxResponse);
  const { appStore } = createStoreVerifiers({ appStore: production.url, appStoreSandbox: sandbox.url });
  return { verifyPurchase: appStore.verifyPurchase, requests: production.requests };
}

async function verifySubscription(fields) {
  const { verifyPurchase } = await startAppStore(buildStatusResponse(fields));
  return verifyPurchase('1001');
}

test('reports an active subscription under its original transaction id', async () => {
  expect(await verifySubscription()).toEqual({
    purchaseId: '1000',
    planId: 'annual',
    state: 'active',
    expiresAt: 5000,
    isTrial: false,
    willRenew: true,
    accountToken: 'account-1',
  });
});

test('requests the status with a five-minute ES256 token', async () => {
  const { verifyPurchase, requests } = await startAppStore(buildStatusResponse());

  await verifyPurchase('1001');

  const [{ url, headers }] = requests;
  const { header, payload } = jwt.verify(headers.authorization.replace('Bearer ', ''), publicKey, {
    complete: true,
  });
  expect(url).toBe('/inApps/v1/subscriptions/1001');
  expect(header).toMatchObject({ alg: 'ES256', kid: 'key-1' });
  expect(payload).toMatchObject({
    iss: 'issuer-1',
    aud: 'appstoreconnect-v1',
    bid: 'app.zeroward',
    exp: payload.iat + 300,
  });
});

test('reports a free trial', async () => {
  const purchase = await verifySubscription({ transaction: { offerDiscountType: 'FREE_TRIAL' } });

  expect(purchase).toMatchObject({ state: 'active', isTrial: true });
});

test('extends the expiry to the end of a grace period', async () => {
  const purchase = await verifySubscription({ status: 4, renewal: { gracePeriodExpiresDate: 9000 } });

  expect(purchase).toMatchObject({ state: 'active', expiresAt: 9000 });
});

test('keeps a cancelled subscription active without renewal', async () => {
  const purchase = await verifySubscription({ renewal: { autoRenewStatus: 0 } });

  expect(purchase).toMatchObject({ state: 'active', willRenew: false });
});

test.each([
  ['an expired subscription', 2],
  ['a subscription in billing retry', 3],
])('reports %s as inactive', async (_description, status) => {
  expect(await verifySubscription({ status })).toMatchObject({ state: 'inactive' });
});

test('reports the last to expire of a customer’s subscriptions', async () => {
  const response = buildStatusResponse({ status: 2, transaction: { expiresDate: 1000 } });
  response.body.data.push(...buildStatusResponse({ transaction: { expiresDate: 8000 } }).body.data);
  const { verifyPurchase } = await startAppStore(response);

  expect(await verifyPurchase('1001')).toMatchObject({ state: 'active', expiresAt: 8000 });
});

test('ends a revoked subscription at its revocation date', async () => {
  const purchase = await verifySubscription({ status: 5, transaction: { revocationDate: 2000 } });

  expect(purchase).toMatchObject({ state: 'inactive', expiresAt: 2000 });
});

test.each([{ bundleId: 'app.other' }, { productId: 'other_product' }])(
  'returns null for %j',
  async (transaction) => {
    expect(await verifySubscription({ transaction })).toBeNull();
  },
);

test.each([
  ['does not know the transaction', NOT_FOUND_RESPONSE],
  ['answers 401 before the first release', { status: 401 }],
])('falls back to the sandbox when production %s', async (_description, productionResponse) => {
  const { verifyPurchase } = await startAppStore(productionResponse, buildStatusResponse());

  expect(await verifyPurchase('1001')).toMatchObject({ state: 'active' });
});

test('returns null when neither environment knows the transaction', async () => {
  const { verifyPurchase } = await startAppStore(NOT_FOUND_RESPONSE, NOT_FOUND_RESPONSE);

  expect(await verifyPurchase('1001')).toBeNull();
});

test('sends no request for a malformed transaction id', async () => {
  const { verifyPurchase, requests } = await startAppStore(buildStatusResponse());

  expect(await verifyPurchase('1001/other')).toBeNull();
  expect(requests).toEqual([]);
});

test('rejects during an outage', async () => {
  const { verifyPurchase } = await startAppStore({ status: 503 });

  await expect(verifyPurchase('1001')).rejects.toThrow('HTTP status 503');
});

test('rejects with the name of a missing secret', async () => {
  process.env.APP_STORE_PRIVATE_KEY = '';

  await expect(verifySubscription()).rejects.toThrow('APP_STORE_PRIVATE_KEY');
});
