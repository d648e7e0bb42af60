// Metro minifies each module alone, and Terser then picks short names by that module's letter frequencies.
// With the same names in every module, the gzipped bundle is smaller.
const minifyWithTerser = require('metro-minify-terser');

// In order of their frequency in JavaScript source.
const LETTERS = 'etnrisoaulcfdhpmgvybwxkjqzABCDEFGHIJKLMNOPQRSTUVWXYZ';

function getIdentifier(index) {
  const prefix = index < LETTERS.length ? '' : getIdentifier(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS[index % LETTERS.length];
}

// `minifierConfig` cannot hold a function, because Metro serializes it for its worker processes.
module.exports = function minify({ config, ...options }) {
  const mangle = { ...config.mangle, nth_identifier: { get: getIdentifier } };
  return minifyWithTerser({ ...options, config: { ...config, mangle } });
};
