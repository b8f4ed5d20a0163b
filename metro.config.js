const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.blockList.push(/(^|[\\/])(\.venv|test-results)([\\/]|$)/);
// An optional dependency of react-native-paper, 1.3 MB with its font. The app gives Paper Ionicons.
config.resolver.blockList.push(/vector-icons[\\/]MaterialCommunityIcons\.js$/);
// The URL is compiled into cached modules, and with CI set, Expo does not reset the cache for a release.
config.cacheVersion = `api-url=${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
