const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {assertReleaseSettings} = require('./scripts/releaseSettings');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  transformer: {
    // Metro calls this once per bundle, so one check covers Gradle, Xcode and the command line.
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        assertReleaseSettings(process.env);
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
