const kebabCase = require('lodash/kebabCase');
const { FONT_FAMILIES, PALETTES, getColorVariable } = require('./constants/tokens');

function mapTokens(tokens, getValue) {
  return Object.fromEntries(Object.keys(tokens).map((name) => [kebabCase(name), getValue(name)]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  future: { hoverOnlyWhenSupported: true },
  theme: {
    extend: {
      // AppearanceProvider gives these variables their light or dark values.
      colors: mapTokens(PALETTES.light, (name) => `var(${getColorVariable(name)})`),
      fontFamily: mapTokens(FONT_FAMILIES, (name) => [FONT_FAMILIES[name], 'system-ui', 'sans-serif']),
      borderRadius: { chip: '12px', control: '16px', card: '24px', dialog: '28px' },
      spacing: { target: '44px', field: '52px' },
    },
  },
};
