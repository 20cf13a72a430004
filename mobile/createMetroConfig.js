const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Creates the Metro configuration for the Expo project in `projectDirectory`. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // The browser build of expo-sqlite loads SQLite as a WebAssembly asset.
  config.resolver.assetExts.push('wasm');
  // Metro's cache key omits the variables that Babel inlines, so a build would keep their old values.
  config.cacheVersion = [
    process.env.EXPO_PUBLIC_API_URL,
    process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_API_KEY,
  ].join();
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
