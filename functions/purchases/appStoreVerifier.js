import jwt from 'jsonwebtoken';

import { PLAN_IDS_BY_PRODUCT_ID } from './products.js';

const TRANSACTION_ID_PATTERN = /^\d+$/;
const REQUEST_TIMEOUT_MS = 10_000;
const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
const AUTO_RENEW_ON = 1;
const ERROR_INVALID_TRANSACTION_ID = 4000006;
const ERROR_TRANSACTION_NOT_FOUND = 4040010;

// The signed payloads come from Apple over TLS, never from a client, so their signatures need no check.
function decodeSubscription({ status, signedTransactionInfo, signedRenewalInfo }) {
  return { status, transaction: jwt.decode(signedTransactionInfo), renewal: jwt.decode(signedRenewalInfo) };
}

function buildVerifiedPurchase({ status, transaction, renewal }) {
  const isInGracePeriod = status === STATUS_GRACE_PERIOD;
  const periodEndsAt = transaction.revocationDate ?? transaction.expiresDate;
  return {
    purchaseId: transaction.originalTransactionId,
    planId: PLAN_IDS_BY_PRODUCT_ID.get(transaction.productId),
    state: status === STATUS_ACTIVE || isInGracePeriod ? 'active' : 'inactive',
    expiresAt: isInGracePeriod ? renewal.gracePeriodExpiresDate : periodEndsAt,
    isTrial: transaction.offerDiscountType === 'FREE_TRIAL',
    willRenew: renewal.autoRenewStatus === AUTO_RENEW_ON,
    accountToken: transaction.appAccountToken ?? null,
  };
}

function signApiToken({ bundleId, issuerId, keyId, privateKey }) {
  return jwt.sign({ bid: bundleId }, privateKey, {
    algorithm: 'ES256',
    keyid: keyId,
    issuer: issuerId,
    audience: 'appstoreconnect-v1',
    expiresIn: '5m',
  });
}

async function requestStatuses(baseUrl, apiToken, transactionId) {
  const response = await fetch(`${baseUrl}/inApps/v1/subscriptions/${transactionId}`, {
    headers: { Authorization: `Bearer ${apiToken}` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return { status: response.status, body: isJson ? await response.json() : {} };
}

async function fetchSubscriptions(settings, transactionId) {
  const apiToken = signApiToken(settings);
  let response = await requestStatuses(settings.productionUrl, apiToken, transactionId);
  // App Review buys in the sandbox, and production answers 401 until the app's first release.
  if (response.status === 401 || response.body.errorCode === ERROR_TRANSACTION_NOT_FOUND) {
    response = await requestStatuses(settings.sandboxUrl, apiToken, transactionId);
  }

  if ([ERROR_INVALID_TRANSACTION_ID, ERROR_TRANSACTION_NOT_FOUND].includes(response.body.errorCode)) {
    return [];
  }
  if (response.status !== 200) {
    throw new Error(`App Store Server API responded with HTTP status ${response.status}`);
  }
  return response.body.data.flatMap((group) => group.lastTransactions).map(decodeSubscription);
}

/**
 * Verifies a StoreKit transaction id with the App Store Server API. `getSettings()` returns
 * `{ productionUrl, sandboxUrl, bundleId, issuerId, keyId, privateKey }` and runs per request.
 */
export function createAppStoreVerifier(getSettings) {
  async function verifyPurchase(transactionId) {
    if (!TRANSACTION_ID_PATTERN.test(transactionId)) {
      return null;
    }
    const settings = getSettings();
    const subscriptions = await fetchSubscriptions(settings, transactionId);
    const [subscription] = subscriptions
      .filter(({ transaction }) => transaction.bundleId === settings.bundleId)
      .filter(({ transaction }) => PLAN_IDS_BY_PRODUCT_ID.has(transaction.productId))
      .sort((left, right) => right.transaction.expiresDate - left.transaction.expiresDate);
    return subscription ? buildVerifiedPurchase(subscription) : null;
  }

  return { verifyPurchase };
}
