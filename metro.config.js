const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Babel inlines the API address, and Metro's cache key would otherwise not depend on it.
config.cacheVersion = `apiUrl=${process.env.EXPO_PUBLIC_API_URL ?? ''}`;
config.resolver.assetExts.push('woff2');
config.transformer.minifierPath = require.resolve('./scripts/minifier');

// NativeWind's rem defaults to 14 on devices. 16 matches the browser.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
