module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites imports of react-native-paper to single components, so the bundle omits the unused ones.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
