const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Expo's dev server calls Promise.withResolvers on each reload, and Node 20 lacks it.
require('core-js/es/promise/with-resolvers');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
