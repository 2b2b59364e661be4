// A Jest transformer with one cache for all projects. Jest's own is per project, so each would compile every file.
const { createTransformer: createBabelTransformer } = require('babel-jest').default;
const { transformSync } = require('esbuild');
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const writeFileAtomic = require('write-file-atomic');

// These need no Babel plugin, and would take a third of Babel's time.
const ESBUILD_PATH_PATTERN =
  /\/node_modules\/(@react-navigation|@scure|@sentry|react-native-reanimated|standard-navigation)\/.*\.js$/;

// Components and tests, which are most of the project. Other modules keep Babel's exports, which a test can spy on.
const PROJECT_ESBUILD_PATH_PATTERN = /^(?!.*\/node_modules\/).*\.(jsx|test\.js)$/;
// Only Babel hoists mocks, imports a namespace that can be spied on, inlines variables and compiles worklets.
const BABEL_SOURCE_PATTERN =
  /jest\.mock|import \*|process\.env|react-native-(gesture-handler|reanimated|worklets)/;

const CONFIG_FILES = ['./transformer.js', '../../babel.config.js', '../../package-lock.json'];
const CONFIG_HASH = hashValues(CONFIG_FILES.map((file) => readFileSync(require.resolve(file), 'utf8')));

function hashValues(values) {
  return createHash('sha256').update(values.join('\0')).digest('hex');
}

function canUseEsbuild(sourceText, sourcePath) {
  if (ESBUILD_PATH_PATTERN.test(sourcePath)) return true;
  return PROJECT_ESBUILD_PATH_PATTERN.test(sourcePath) && !BABEL_SOURCE_PATTERN.test(sourceText);
}

function transformWithEsbuild(sourceText, sourcePath) {
  return transformSync(sourceText, {
    sourcefile: sourcePath,
    sourcemap: true,
    format: 'cjs',
    loader: 'jsx',
    jsx: 'automatic',
  });
}

exports.createTransformer = ({ platform }) => {
  const babelTransformer = createBabelTransformer({
    // With `engine`, Babel keeps the syntax that Hermes supports, as it does under Metro.
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    presets: [['babel-preset-expo', { lazyImports: ['react-native'] }]],
  });

  function getCacheKey(sourceText, sourcePath, { instrument }) {
    // Outside production builds, the preset uses `platform` only to inline `process.env.EXPO_OS`.
    const inlinedPlatform = sourceText.includes('EXPO_OS') && platform;
    return hashValues([CONFIG_HASH, sourcePath, sourceText, inlinedPlatform, instrument]);
  }

  function transformSource(sourceText, sourcePath, options) {
    const cacheKey = getCacheKey(sourceText, sourcePath, options);
    const cachePath = path.join(options.config.cacheDirectory, 'shared-transforms', cacheKey);
    if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));

    const transform = canUseEsbuild(sourceText, sourcePath) ? transformWithEsbuild : babelTransformer.process;
    const { code, map } = transform(sourceText, sourcePath, options);
    mkdirSync(path.dirname(cachePath), { recursive: true });
    writeFileAtomic.sync(cachePath, JSON.stringify({ code, map }), { fsync: false });
    return { code, map };
  }

  return { canInstrument: true, getCacheKey, process: transformSource };
};
