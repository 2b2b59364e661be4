import { getAccountToken } from '../../functions/purchases/purchaseDocuments';
import { setEntitlement } from '../../functions/purchases/setEntitlement';
import { adminFirestore } from '../backend/admin';
import { buildFakePurchase } from '../fakePurchase';
import { fakePurchaseVerifiers } from '../functions/purchaseVerifier';
import { getServerSecret } from '../functions/serverSecret';

/** Subscribes `userId` until `expiresAt` (ms) through the server's handler. A past time lapses it. */
export async function setSubscription(userId, expiresAt) {
  const dependencies = {
    firestore: adminFirestore,
    clock: Date,
    purchaseVerifiers: fakePurchaseVerifiers,
    getServerSecret,
  };
  const purchase = buildFakePurchase({ accountToken: getAccountToken(userId), expiresAt });
  await setEntitlement(dependencies, { uid: userId }, { purchase });
}
