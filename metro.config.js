const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Adds the debug ids that match crash reports to source maps, and omits Session Replay for browsers.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Babel compiles imports and exports, as in bare React Native. Expo's transform emits a getter for each export.
config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: false } });

module.exports = config;
