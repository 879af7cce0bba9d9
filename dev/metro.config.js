const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withRoundworkDefaults } = require('../metro.base.config');

const config = withRoundworkDefaults(getDefaultConfig(__dirname));
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
