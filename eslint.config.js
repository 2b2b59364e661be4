const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];
const JEST_GLOBALS = [
  'afterAll',
  'afterEach',
  'beforeAll',
  'beforeEach',
  'describe',
  'expect',
  'jest',
  'test',
];

// Directories of src/, highest layer first. A layer may import itself and the layers after it.
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components', 'hooks'],
  ['store'],
  ['sync'],
  ['services'],
  ['i18n', 'constants'],
  ['domain'],
].map((directories) => directories.map((directory) => `src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer must not import a higher layer.',
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((featureName) => ({
  target: `src/features/${featureName}`,
  from: 'src/features',
  except: [featureName],
  message: 'Navigate to the other feature, or move the shared code to a lower layer.',
}));

const productionZone = {
  target: '.',
  from: ['dev', 'test', 'e2e', 'bench'],
  message: 'Production code must not import development code.',
};

const DATE_FNS_BARREL = { name: 'date-fns', message: 'Import one function, such as date-fns/addDays.' };

const RESTRICTED_APP_IMPORTS = [
  DATE_FNS_BARREL,
  { name: 'date-fns/locale', message: 'Import one locale, such as date-fns/locale/fr.' },
  { name: 'lucide-react-native', message: 'Import one icon, such as lucide-react-native/icons/house.' },
  {
    name: '@expo-google-fonts/inter',
    message: 'Import one weight, such as @expo-google-fonts/inter/400Regular.',
  },
  { name: 'zod', message: 'Import zod/v3. The main entry point adds 0.5 MB to the bundle.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Use a sheet or a toast.' },
  {
    name: 'expo-crypto',
    importNames: ['getRandomBytes', 'getRandomBytesAsync'],
    message: 'These can fall back to Math.random. Import getRandomValues by name.',
  },
];

const MISSING_IN_HERMES = 'Hermes does not implement this API on every platform.';
const UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];
const UNSUPPORTED_NUMBER_FORMAT_OPTIONS = [
  'Property[key.name="notation"][value.value="compact"]',
  'Property[key.name="signDisplay"]',
];

module.exports = defineConfig([
  globalIgnores(['**/.cache', '**/.expo', '**/dist', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    // Parsing every imported package would take most of the run time.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    // Nothing imports these, so they are in no cycle, and the rule would traverse the whole app for each one.
    ignores: ['**/*.{bench,household,screens,spec,test}.{js,jsx}'],
    rules: { 'import/no-cycle': 'error' },
  },
  {
    files: ['index.js', '{src,functions,modules}/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, productionZone] },
      ],
    },
  },
  {
    files: ['index.js', '{src,modules}/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Inject development behavior through `services` in dev/.' },
        { name: 'alert', message: 'Use a sheet or a toast.' },
        { name: 'crypto', message: 'Hermes has no global crypto. Use services.crypto.' },
        ...['document', 'localStorage', 'window'].map((name) => ({ name, message: 'Phones have no DOM.' })),
      ],
      'no-restricted-imports': ['error', { paths: RESTRICTED_APP_IMPORTS }],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES.map((property) => ({ ...property, message: MISSING_IN_HERMES })),
      ],
      'no-restricted-syntax': [
        'error',
        ...UNSUPPORTED_NUMBER_FORMAT_OPTIONS.map((selector) => ({ selector, message: MISSING_IN_HERMES })),
      ],
    },
  },
  {
    files: ['src/domain/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [DATE_FNS_BARREL],
          patterns: [
            {
              regex: '^@?(react|expo|firebase|i18next|zustand|lucide)',
              message: 'src/domain holds pure functions with no framework dependency.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', '{bench,dev,e2e,functions,plugins}/**/*.js', ...TEST_FILES],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: Object.fromEntries(JEST_GLOBALS.map((name) => [name, 'readonly'])) },
  },
  {
    files: ['e2e/**/*.js'],
    // Playwright fixtures destructure their dependencies, even none, and call a `use` that is not React's.
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
