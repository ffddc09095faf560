const path = require('node:path');
const { colors, fonts, radii } = require('./constants/tokens.json');

const mapValues = (record, transform) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['app', 'components'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font family: on Android, fontWeight falls back to the system font.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: mapValues(fonts, (family) => [family]),
    extend: { colors, borderRadius: mapValues(radii, (radius) => `${radius}px`) },
  },
};
