const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Adds the debug ids that match crash reports to source maps, and omits Session Replay for browsers.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
