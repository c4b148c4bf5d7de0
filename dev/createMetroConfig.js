const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** @param {string} projectDirectory */
exports.createMetroConfig = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [...config.watchFolders, path.resolve(__dirname, '..')];
  // expo-sqlite runs as WebAssembly in the browser.
  config.resolver.assetExts.push('wasm');
  return config;
};
