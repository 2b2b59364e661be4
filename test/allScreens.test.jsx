// Runs the screen tests on one loaded copy of the app, which Jest would otherwise load again for each file.

// These register hooks on import, which must apply to every file and not only to the first importer.
import '@testing-library/react-native';
import './support/appState';
import './support/sessionDevice';

import { listTestFiles, SCREEN_TEST_PATTERN } from './support/combinedTestFiles';

describe.each(listTestFiles(SCREEN_TEST_PATTERN))('%s', (filePath) => {
  require(`../${filePath}`);
});
