const { version } = require('../../package.json');

module.exports = {
  name: 'Pawflare preview',
  slug: 'pawflare-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../../assets/icon.png' },
};
