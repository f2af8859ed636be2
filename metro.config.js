const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Cargo writes tens of thousands of files there, which Metro would watch.
  resolver: { blockList: [/[\\/]server[\\/]target[\\/]/] },
});
