// A browser runs worklets as ordinary functions, so its bundle needs no copy of their source text.
const WEB_PLUGINS = [['react-native-worklets/plugin', { omitNativeOnlyData: true }]];

module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: api.caller((caller) => caller?.platform === 'web') ? WEB_PLUGINS : [],
});
