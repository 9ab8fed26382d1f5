const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const inRepository = folder => path.resolve(__dirname, '..', folder);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [inRepository('node_modules'), inRepository('rules')],
  resolver: { extraNodeModules: { rules: inRepository('rules') } },
});
