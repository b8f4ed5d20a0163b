const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');
const { version } = require('../package.json');

const config = getDefaultConfig(__dirname);

config.watchFolders.push(path.dirname(__dirname));
config.resolver.blockList = phoneConfig.resolver.blockList;
config.resolver.assetExts.push('wasm');
// On the web, the app's configuration is compiled into a cached module.
config.cacheVersion = version;
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
