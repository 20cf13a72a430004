const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Creates the Metro configuration for the Expo project in `projectDirectory`. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // The browser build of expo-sqlite loads SQLite as a WebAssembly asset.
  config.resolver.assetExts.push('wasm');
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
