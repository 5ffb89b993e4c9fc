const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite on the web is a WebAssembly file.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${__dirname}/(\\.tools|dist|data|test-results)/`),
].flat();

module.exports = config;
