// Imported first: it points the Admin SDK, which the production entry initializes, at the emulators.
import '../../../dev/backend/admin';

import { buildFakePurchase } from '../../../dev/fakePurchase';
import { setEntitlement } from '../../../functions/index';
import { getAccountToken } from '../../../functions/purchases/purchaseDocuments';
import { DAY_MS } from '../../../functions/shared/durations';
import { getOutcome } from '../support/outcomes';
import { createTestServer } from '../support/testServer';

// With empty store secrets, a verifier throws before it can send any request.
beforeEach(() => {
  Object.assign(process.env, {
    SERVER_SECRET: 'secret',
    APP_STORE_PRIVATE_KEY: '',
    PLAY_SERVICE_ACCOUNT_KEY: '',
  });
});

test.each(['appStore', 'googlePlay'])('the production entry refuses a fake %s purchase', async (store) => {
  const { creator } = await createTestServer().createSoloHousehold();
  const { reference } = buildFakePurchase({
    accountToken: getAccountToken(creator.uid),
    expiresAt: Date.now() + DAY_MS,
  });
  const auth = { uid: creator.uid, token: { auth_time: creator.authTime } };

  const call = setEntitlement.run({
    data: { purchase: { store, reference } },
    auth,
    rawRequest: { headers: {} },
  });

  expect(await getOutcome(call)).toBe('purchaseInvalid');
});
