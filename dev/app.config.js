const { name, slug, version, scheme, orientation, userInterfaceStyle } = require('../app.config');

// Expo Go and the browser run no config plugins, so only the run-time settings are reused.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
