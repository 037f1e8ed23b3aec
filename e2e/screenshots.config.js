import config from './playwright.config.js';

export default {
  ...config,
  testMatch: 'screenshots/readme.js',
  use: { ...config.use, deviceScaleFactor: 1.5 },
};
