import { OAuth2Client } from 'google-auth-library';

import { createGooglePlayVerifier } from '../../../../functions/purchases/googlePlayVerifier';
import { startHttpServer } from './httpServer';

export const EXPIRES_AT = Date.parse('2100-01-01T00:00:00Z');

/** Returns a SubscriptionPurchaseV2 resource with one line item. */
function buildSubscription({
  state = 'ACTIVE',
  expiresAt = EXPIRES_AT,
  accountToken,
  lineItem,
  ...fields
} = {}) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    externalAccountIdentifiers: accountToken && { obfuscatedExternalAccountId: accountToken },
    lineItems: [
      {
        productId: 'zeroward_pro_monthly',
        expiryTime: new Date(expiresAt).toISOString(),
        autoRenewingPlan: { autoRenewEnabled: true },
        offerPhase: { basePrice: {} },
        ...lineItem,
      },
    ],
    ...fields,
  };
}

/**
 * Starts a local Google Play Developer API and a verifier for it. Assign `response` to answer lookups, and
 * `acknowledgeStatuses` to answer the next acknowledgements.
 */
export async function startGooglePlay() {
  const googlePlay = { response: { status: 404 }, acknowledgeStatuses: [] };
  const { url, requests } = await startHttpServer(({ method }) =>
    method === 'POST' ? { status: googlePlay.acknowledgeStatuses.shift() ?? 204 } : googlePlay.response,
  );

  // The default transport loads node-fetch with a dynamic import, which Jest does not support.
  const authClient = new OAuth2Client({ transporterOptions: { fetchImplementation: fetch } });
  // With an unexpired access token and no refresh token, the client never calls a token endpoint.
  authClient.setCredentials({ access_token: 'access-token', expiry_date: EXPIRES_AT });

  return Object.assign(googlePlay, {
    requests,
    verifier: createGooglePlayVerifier(() => ({ baseUrl: url, packageName: 'app.zeroward', authClient })),
    setSubscription: (fields) => {
      googlePlay.response = { status: 200, body: buildSubscription(fields) };
    },
    countAcknowledgements: () => requests.filter(({ method }) => method === 'POST').length,
  });
}
