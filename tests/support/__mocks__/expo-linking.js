// `openURL` and `addEventListener` end in React Native's `Linking`, whose methods are mocks already.
module.exports = { ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() };
