// Expo's bundler settings, plus the WebAssembly file that SQLite needs on the web.
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("wasm");
// The default on two cores is one.
config.maxWorkers = Math.max(2, config.maxWorkers);

// A module runs when it is first used, so a cold start pays only for the screen that it shows.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
