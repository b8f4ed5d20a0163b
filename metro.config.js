const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.blockList.push(/(^|[\\/])(\.venv|test-results)([\\/]|$)/);
// An optional dependency of react-native-paper, 1.3 MB with its font. The app gives Paper Ionicons.
config.resolver.blockList.push(/vector-icons[\\/]MaterialCommunityIcons\.js$/);

module.exports = config;
