const { expo } = require('../../app.json');

const { name, slug, scheme, version, userInterfaceStyle, experiments } = expo;

// On a phone, this entry runs inside a development build of the root project.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  platforms: ['web', 'ios', 'android'],
  web: {
    bundler: 'metro',
    output: 'single',
    lang: 'hu',
    favicon: '../../assets/images/splash-icon.png',
  },
  extra: {},
};
