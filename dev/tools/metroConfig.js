const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Metro for a browser project inside this repository. It only watches the root and serves SQLite's wasm. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(module.path, '../..')];
  config.resolver.assetExts.push('wasm');
  return config;
};
