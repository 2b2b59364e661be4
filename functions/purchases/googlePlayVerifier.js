import { PLAN_IDS_BY_PRODUCT_ID } from './products.js';

const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]*$/;
const REQUEST_TIMEOUT_MS = 10_000;
const ACKNOWLEDGE_RETRY_COUNT = 2;
// Play answers 400 for another app's token and 410 from 60 days after expiry.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

// A cancelled subscription is paid up until its `expiryTime`. Every unlisted state is inactive.
const PURCHASE_STATES = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

function buildVerifiedPurchase(purchaseToken, subscription, lineItem) {
  const state = PURCHASE_STATES[subscription.subscriptionState] ?? 'inactive';
  const isAcknowledged = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
  return {
    purchaseId: purchaseToken,
    planId: PLAN_IDS_BY_PRODUCT_ID.get(lineItem.productId),
    state,
    expiresAt: lineItem.expiryTime ? Date.parse(lineItem.expiryTime) : null,
    isTrial: Boolean(lineItem.offerPhase?.freeTrial),
    willRenew: Boolean(lineItem.autoRenewingPlan?.autoRenewEnabled),
    accountToken: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    replacedPurchaseId: subscription.linkedPurchaseToken,
    productId: lineItem.productId,
    needsAcknowledgement: state === 'active' && !isAcknowledged,
  };
}

/**
 * Verifies a purchase token with the Google Play Developer API. `getSettings()` returns
 * `{ baseUrl, packageName, authClient }`, with a google-auth-library client, and runs per request.
 */
export function createGooglePlayVerifier(getSettings) {
  async function sendRequest(path, options) {
    const { baseUrl, packageName, authClient } = getSettings();
    const url = `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`;
    try {
      return await authClient.request({ url, timeout: REQUEST_TIMEOUT_MS, ...options });
    } catch (error) {
      // error.message is dropped because it can quote the URL, which holds the purchase token.
      throw new Error(`Google Play Developer API request failed with ${error.status ?? error.code}`);
    }
  }

  async function verifyPurchase(purchaseToken) {
    if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
      return null;
    }
    const response = await sendRequest(`subscriptionsv2/tokens/${purchaseToken}`, {
      validateStatus: (status) => status === 200 || UNKNOWN_TOKEN_STATUSES.includes(status),
    });
    if (response.status !== 200) {
      return null;
    }
    const subscription = response.data;
    const lineItem = subscription.lineItems.find(({ productId }) => PLAN_IDS_BY_PRODUCT_ID.has(productId));
    return lineItem ? buildVerifiedPurchase(purchaseToken, subscription, lineItem) : null;
  }

  /** Play refunds a purchase that stays unacknowledged for three days. */
  async function acknowledgePurchase({ productId, purchaseId }) {
    await sendRequest(`subscriptions/${productId}/tokens/${purchaseId}:acknowledge`, {
      method: 'POST',
      data: {},
      retryConfig: { retry: ACKNOWLEDGE_RETRY_COUNT, httpMethodsToRetry: ['POST'] },
    });
  }

  return { verifyPurchase, acknowledgePurchase };
}
