const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.blockList.push(/(^|[\\/])(\.venv|test-results)([\\/]|$)/);
// An optional dependency of react-native-paper, 1.3 MB with its font. The app gives Paper Ionicons.
config.resolver.blockList.push(/vector-icons[\\/]MaterialCommunityIcons\.js$/);
// The URL is compiled into cached modules, and with CI set, Expo does not reset the cache for a release.
config.cacheVersion = `api-url=${process.env.EXPO_PUBLIC_API_URL}`;
// With `inlineRequires`, a module is initialized at its first use instead of at app start.
// A module that is needed for its side effects must be imported without bindings: `import './module'`.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
