// Metro, with NativeWind.

const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// expo-sqlite's web build.
config.resolver.assetExts.push('wasm');

module.exports = withNativewind(config);
