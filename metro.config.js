const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.blockList.push(/(^|[\\/])(\.venv|test-results)([\\/]|$)/);

module.exports = config;
