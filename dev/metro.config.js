const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// src/ and node_modules/ are outside this project's root.
config.watchFolders = [path.resolve(__dirname, '..')];
// Imports and exports compile as in the production configuration, ../metro.config.js.
config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: false } });

module.exports = config;
