const { expo } = require('../../app.json');

module.exports = {
  ...expo,
  platforms: ['web', 'ios', 'android'],
  web: {
    bundler: 'metro',
    output: 'single',
    lang: 'hu',
    favicon: '../../assets/images/splash-icon.png',
  },
};
