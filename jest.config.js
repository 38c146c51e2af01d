// Packages that publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/js', '<rootDir>/dev', '<rootDir>/scripts'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
  testMatch: ['**/__tests__/**/*.test.js'],
  testTimeout: 60000,
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
};
