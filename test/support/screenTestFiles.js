import { readdirSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/tools/paths';

/** The tests in `src/services/` each mock their own native module, so they need their own module registry. */
export const SCREEN_TEST_PATTERN = /src\/(?!services\/).*\.test\.jsx$/;

/** Returns the paths, from the repository root, of the files that `test/allScreens.test.jsx` runs. */
export function listScreenTestFiles() {
  return readdirSync(path.join(ROOT_DIRECTORY, 'src'), { recursive: true })
    .map((filePath) => `src/${filePath}`)
    .filter((filePath) => SCREEN_TEST_PATTERN.test(filePath))
    .sort();
}
