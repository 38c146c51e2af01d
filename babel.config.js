module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      // Only the phone's entry points read settings.
      test: ['./index.js', './dev/phoneEntry.js'],
      plugins: [['module:react-native-dotenv', {quiet: true}]],
    },
  ],
};
