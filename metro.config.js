const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {assertReleaseSettings, SETTING_NAMES} = require('./scripts/releaseSettings');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the settings, so a cached module is stale once one of them changes.
  cacheVersion: SETTING_NAMES.map(name => process.env[name]).join(),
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
