const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each app layer imports only from the layers after it.
const APP_LAYERS = [['app'], ['components'], ['hooks', 'context'], ['services'], ['utils']];
const APP_DIRECTORIES = [...APP_LAYERS.flat(), 'locales'];
const TEST_FILES = ['**/*.test.{js,jsx}', 'tests/**'];
const TOOLING_DIRECTORIES = ['dev', 'e2e', 'bench', 'tests'];

const productZones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
  { target: [...APP_DIRECTORIES, 'index.js'], from: ['server', 'admin', 'scripts'] },
  { target: 'server', from: [...APP_DIRECTORIES, 'admin', 'scripts'] },
  { target: 'admin', from: [...APP_DIRECTORIES, 'server', 'scripts'] },
  { target: 'domain', from: [...APP_DIRECTORIES, 'server', 'admin', 'scripts'] },
];
const toolingZone = {
  target: [...APP_DIRECTORIES, 'index.js', 'domain', 'server', 'admin', 'scripts'],
  from: TOOLING_DIRECTORIES,
  message: 'Only tests and benchmarks import development tooling.',
};

const restrictPaths = (zones) => ['error', { basePath: __dirname, zones }];

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', '**/test-results/', 'android/', 'ios/'] },
  ...expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': restrictPaths([...productZones, toolingZone]),
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    // Hermes lacks these, although Node and Chromium have them.
    files: [...APP_DIRECTORIES, 'domain', 'dev/app'].map((directory) => `${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { property: 'groupBy' },
        { object: 'Array', property: 'fromAsync' },
      ],
    },
  },
  {
    files: ['*.{js,mjs}', '{server,scripts,dev,e2e,bench}/**', 'admin/*.js', ...TEST_FILES],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: TEST_FILES, rules: { 'import/no-restricted-paths': 'off' } },
  { files: ['**/*.test.jsx', 'tests/**'], languageOptions: { globals: globals.jest } },
];
