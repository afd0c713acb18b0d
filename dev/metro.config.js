const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm");
// Metro serves stale code from directories that it does not watch.
config.watchFolders.push(
  ...["../src", "../test"].map((directory) => path.resolve(__dirname, directory)),
);

module.exports = config;
