const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // The cache is shared by the whole machine, yet holds this checkout's paths.
  cacheVersion: __dirname,
  // npm hoists the packages to the workspace's root, outside Metro's view.
  watchFolders: ['node_modules', 'contract'].map(folder =>
    path.join(__dirname, '..', folder),
  ),
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // The browser's size, so that the phones and the web agree. The default is 14.
  inlineRem: 16,
  // tsconfig.json names NativeWind's types itself.
  disableTypeScriptGeneration: true,
});
