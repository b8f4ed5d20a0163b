const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.blockList.push(/(^|[\\/])(\.venv|test-results)([\\/]|$)/);
// The URL is compiled into cached modules, and with CI set, Expo does not reset the cache for a release.
config.cacheVersion = `api-url=${process.env.EXPO_PUBLIC_API_URL}`;
// With `inlineRequires`, a module is initialized at its first use instead of at app start.
// A module that is needed for its side effects must be imported without bindings: `import './module'`.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
