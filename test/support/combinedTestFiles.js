import { readdirSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/tools/paths';

const TEST_DIRECTORIES = ['dev', 'src', 'test'];

/**
 * The files that `test/allScreens.test.jsx` runs. The tests in `src/services/` each mock their own native module,
 * so they need their own module registry.
 */
export const SCREEN_TEST_PATTERN = /(dev|src(?!\/services)|test\/support)\/.*\.test\.jsx$/;

/** The files that `test/allEmulatorTests.test.js` runs. */
export const EMULATOR_TEST_PATTERN = /test\/(functions|rules|sync)\/.*\.test\.js$/;

function listPaths(directory) {
  const relativePaths = readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true });
  return relativePaths.map((relativePath) => `${directory}/${relativePath}`);
}

/** Returns the paths, from the repository root, that match `pattern`. */
export function listTestFiles(pattern) {
  return TEST_DIRECTORIES.flatMap(listPaths)
    .filter((filePath) => pattern.test(filePath))
    .sort();
}
