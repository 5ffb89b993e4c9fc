const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite on the web is a WebAssembly file.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${__dirname}/(\\.tools|dist|test-results)/`),
].flat();

// A module is run when it is first used, so a launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
