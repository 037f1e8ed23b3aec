module.exports = { ...jest.requireActual('expo-apple-authentication'), signInAsync: jest.fn() };
