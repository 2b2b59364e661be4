const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// src/ and node_modules/ are outside this project's root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
