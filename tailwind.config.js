const kebabCase = require('lodash/kebabCase');
const mapValues = require('lodash/mapValues');
const defaultTheme = require('tailwindcss/defaultTheme');
const { FONT_FAMILIES, PALETTES, getColorVariable } = require('./constants/tokens');

function mapTokens(tokens, getValue) {
  return Object.fromEntries(Object.keys(tokens).map((name) => [kebabCase(name), getValue(name)]));
}

// A larger text size in the browser scales the rem. As on devices, it must not scale the spacing.
const spacingInPixels = mapValues(defaultTheme.spacing, (length) =>
  length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length,
);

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
      spacing: { ...spacingInPixels, target: '44px', field: '52px' },
    },
  },
};
