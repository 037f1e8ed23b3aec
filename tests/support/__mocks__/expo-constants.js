const actual = jest.requireActual('expo-constants');

const expoConfig = { name: 'Kapualj', scheme: 'kapualj', version: '1.0.0', extra: {} };

module.exports = {
  ...actual,
  __esModule: true,
  default: { ...actual.default, executionEnvironment: 'bare', expoConfig },
};
