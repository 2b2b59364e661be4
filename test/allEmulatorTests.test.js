// Runs the emulator tests on one loaded copy of the Firebase SDKs, which Jest would otherwise load for each file.

// This registers a hook on import, which must apply to every file and not only to the first importer.
import './functions/purchases/support/httpServer';

import { EMULATOR_TEST_PATTERN, listTestFiles } from './support/combinedTestFiles';

// For setEntitlement.test.js, whose own call comes after an earlier file has loaded the functions.
jest.mock('firebase-functions/logger');

describe.each(listTestFiles(EMULATOR_TEST_PATTERN))('%s', (filePath) => {
  require(`../${filePath}`);
});
