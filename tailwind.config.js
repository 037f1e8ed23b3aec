const { THEME_COLORS } = require('./domain/src/design-tokens');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const mapColors = (colors, createEntry) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, value]) => createEntry(toKebabCase(name), value)),
  );
const createVariables = (colors) => mapColors(colors, (name, value) => [`--color-${name}`, value]);

module.exports = {
  content: ['app', 'components'].map((directory) => `${__dirname}/${directory}/**/*.{js,jsx}`),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Each colour is a variable that follows the theme, so no class needs a `dark:` twin.
    extend: { colors: mapColors(THEME_COLORS.light, (name) => [name, `var(--color-${name})`]) },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createVariables(THEME_COLORS.light),
        '.dark:root': createVariables(THEME_COLORS.dark),
      }),
  ],
};
