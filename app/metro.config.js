const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists the dependencies to the root, and `protocol` lives there too.
  watchFolders: [path.resolve(__dirname, '..')],
});
