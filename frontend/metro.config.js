// Expo's bundler settings, plus the WebAssembly file that SQLite needs on the web.
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("wasm");

module.exports = config;
