import { EXAMPLE_OPERATOR } from '../../dev/exampleOperator';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakePush } from '../../dev/fakePush';
import { createKeyStoreService } from '../../src/services/keyStore';
import { createMemoryAuth } from './memoryAuth';
import { createMemoryBiometrics } from './memoryBiometrics';
import { createMemoryDatabase } from './memoryDatabase';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryFunctions } from './memoryFunctions';
import { createMemoryNetwork } from './memoryNetwork';
import { createMemorySecureStore } from './memorySecureStore';
import { createMemoryShareSheet } from './memoryShareSheet';
import { createMemoryStorage } from './memoryStorage';
import { createNodeCrypto } from './nodeCrypto';
import TestDateTimePicker from './TestDateTimePicker';

/**
 * Builds the `services` of one device on a `createMemoryBackend()`, signed in as `user` if given.
 * A new service needs one line here.
 */
export function createTestServices(backend, user) {
  const { accounts, callables, clock, server } = backend;
  const network = createMemoryNetwork();
  const auth = createMemoryAuth({ accounts, network, signedInEmail: user?.email });

  return {
    auth,
    billing: createFakeBilling(clock),
    biometrics: createMemoryBiometrics(),
    clock,
    // Console output fails a test, so an unexpected error cannot pass unnoticed.
    crashReports: { reportError: (error) => console.error(error) },
    crypto: createNodeCrypto(),
    database: createMemoryDatabase({ server, network, getUserId: () => auth.getUser()?.id }),
    DateTimePicker: TestDateTimePicker,
    files: createMemoryFiles(),
    functions: createMemoryFunctions({ callables, network, getUser: auth.getUser }),
    keyStore: createKeyStoreService(createMemorySecureStore()),
    nativeAppearance: { setColorScheme() {} },
    network,
    operator: EXAMPLE_OPERATOR,
    push: createFakePush(),
    screenReader: { announce() {} },
    shareSheet: createMemoryShareSheet(),
    storage: createMemoryStorage(),
  };
}
