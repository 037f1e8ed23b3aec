const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@mapbox',
  '@native-html',
  '@scure',
  '@sentry',
  '@shopify',
  'character-entities',
  'cheap-ruler',
  'kdbush',
  'moti',
  'pbf',
  'quick-lru',
  'robust-predicates',
  'standard-navigation',
  'stringify-entities',
  'supercluster',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests'],
  testMatch: ['**/*.test.jsx'],
  testEnvironment: '<rootDir>/tests/support/environment.mjs',
  setupFiles: [
    '@shopify/react-native-skia/jestSetup.js',
    'react-native-gesture-handler/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  moduleNameMapper: { '\\.css$|^@expo/metro-runtime$': '<rootDir>/tests/support/empty-module.js' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform },
        plugins: [require.resolve('./tests/support/metro-syntax-plugin.js')],
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  globalSetup: '<rootDir>/tests/support/global-setup.mjs',
  globalTeardown: '<rootDir>/tests/support/global-teardown.mjs',
  maxWorkers: '50%',
  workerIdleMemoryLimit: '1500MB',
  // With a cold cache, transforming lazily loaded modules counts against this.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map(createProject),
};
