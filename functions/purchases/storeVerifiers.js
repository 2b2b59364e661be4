import { defineSecret, defineString } from 'firebase-functions/params';
import { JWT } from 'google-auth-library';

import { readParam } from '../shared/readParam.js';
import { createAppStoreVerifier } from './appStoreVerifier.js';
import { createGooglePlayVerifier } from './googlePlayVerifier.js';

const appStoreBundleId = defineString('APP_STORE_BUNDLE_ID');
const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID');
const appStoreKeyId = defineString('APP_STORE_KEY_ID');
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const playPackageName = defineString('PLAY_PACKAGE_NAME');
const playServiceAccountKey = defineSecret('PLAY_SERVICE_ACCOUNT_KEY');

/** The secrets to bind to a function that uses `createStoreVerifiers`. */
export const storeSecrets = [appStorePrivateKey, playServiceAccountKey];

export const STORE_API_URLS = {
  appStore: 'https://api.storekit.apple.com',
  appStoreSandbox: 'https://api.storekit-sandbox.apple.com',
  googlePlay: 'https://androidpublisher.googleapis.com',
};

function createPlayAuthClient() {
  const serviceAccount = JSON.parse(readParam(playServiceAccountKey));
  return new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
  });
}

/**
 * Returns the production `purchaseVerifiers` by store. `apiUrls` has the keys of `STORE_API_URLS`.
 *
 * A verifier's `verifyPurchase(reference)` rejects when the store cannot answer, and resolves to null when
 * `reference` is not one of this app's subscriptions. Otherwise it resolves to
 * `{ purchaseId, planId, state, expiresAt, isTrial, willRenew, accountToken }`, where `purchaseId` survives
 * renewals, `state` is 'active', 'pending' or 'inactive', and `expiresAt` is in ms. Google Play adds
 * `replacedPurchaseId` and `needsAcknowledgement`, which asks for a call to `acknowledgePurchase`.
 */
export function createStoreVerifiers(apiUrls) {
  // One client serves every request, because it caches its access token.
  let playAuthClient;

  return {
    appStore: createAppStoreVerifier(() => ({
      productionUrl: apiUrls.appStore,
      sandboxUrl: apiUrls.appStoreSandbox,
      bundleId: readParam(appStoreBundleId),
      issuerId: readParam(appStoreIssuerId),
      keyId: readParam(appStoreKeyId),
      privateKey: readParam(appStorePrivateKey),
    })),
    googlePlay: createGooglePlayVerifier(() => {
      playAuthClient ??= createPlayAuthClient();
      return {
        baseUrl: apiUrls.googlePlay,
        packageName: readParam(playPackageName),
        authClient: playAuthClient,
      };
    }),
  };
}
