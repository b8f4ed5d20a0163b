// Jest's Babel configuration. Jest loads every module again for each test file, so lazy imports limit that
// to the modules that the file uses. Test code imports eagerly, because some of its imports register hooks.
const path = require('node:path');

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      exclude: [path.join(__dirname, '..'), /\.test\.js$/],
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
