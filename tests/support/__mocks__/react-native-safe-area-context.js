const { createElement } = require('react');

const actual = jest.requireActual('react-native-safe-area-context');

// A phone with a notch and a home indicator.
const initialMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

module.exports = {
  ...actual,
  SafeAreaProvider: (props) => createElement(actual.SafeAreaProvider, { ...props, initialMetrics }),
};
