const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's AsyncStorage limit from 6 MB, which the cache of a long-running plan would exceed. */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== PROPERTY_KEY);
    const sizeProperty = { type: 'property', key: PROPERTY_KEY, value: String(sizeInMegabytes) };
    return { ...gradleConfig, modResults: [...otherProperties, sizeProperty] };
  });
};
