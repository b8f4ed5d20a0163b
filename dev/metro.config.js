const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders.push(path.dirname(__dirname));
config.resolver.blockList = phoneConfig.resolver.blockList;
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
