// Packages that publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'd3-',
  'ensure-string',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/js', '<rootDir>/dev', '<rootDir>/scripts'],
  setupFiles: ['@shopify/flash-list/jestSetup', 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
  testMatch: ['**/__tests__/**/*.test.js'],
  testTimeout: 60000,
  transform: {'\\.mjs$': 'babel-jest', '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
};
