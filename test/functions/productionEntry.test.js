// Imported first: it points the Admin SDK, which the production entry initializes, at the emulators.
import '../../dev/backend/admin';

import { createFunctions } from '../../functions/createFunctions';
import * as productionFunctions from '../../functions/index';

test('exports every callable', () => {
  expect(new Set(Object.keys(productionFunctions))).toEqual(new Set(Object.keys(createFunctions({}))));
});

test('fails with the name of a missing secret', async () => {
  // The SDK also logs a warning for an unset secret, but not for an empty one.
  process.env.SERVER_SECRET = '';
  const request = { data: { email: 'sam@example.com' }, rawRequest: { headers: {} } };

  await expect(productionFunctions.requestEmailCode.run(request)).rejects.toThrow(
    'Missing required configuration value SERVER_SECRET',
  );
});
