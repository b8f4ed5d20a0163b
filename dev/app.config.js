const { version } = require('../package.json');

module.exports = {
  name: 'Tour Check',
  slug: 'tour-check-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/icon.png' },
};
