const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Metro serves stale code from directories that it does not watch.
config.watchFolders.push(path.resolve(__dirname, "../../src"));

module.exports = config;
