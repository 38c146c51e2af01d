const NATIVE_LIBRARIES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-camera-roll/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-google-signin/*',
    'expo',
    'expo-*',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-share',
    'react-native-view-shot',
    'react-native-vision-camera',
    '**/modules/*',
  ],
  message: 'Only js/platform imports a native library.',
};
const PLATFORM_ADAPTERS = {
  group: ['**/platform', '**/platform/*'],
  message: 'Only an entry point imports js/platform. Call usePlatform().',
};
const DEV_TOOLING = {group: ['**/dev/*'], message: 'The release app imports nothing from dev/.'};
const USER_INTERFACE = {
  group: ['react', 'react-native', '**/components/*', '**/context'],
  message: 'This directory also runs in Node, without React Native.',
};

function restrictImports(...patterns) {
  return {'no-restricted-imports': ['error', {patterns}]};
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['build/', '*.d.ts'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
  },
  overrides: [
    {
      files: ['js/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: restrictImports(NATIVE_LIBRARIES, PLATFORM_ADAPTERS, DEV_TOOLING),
    },
    {
      files: ['js/{api,domain,store,sync}/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: restrictImports(NATIVE_LIBRARIES, PLATFORM_ADAPTERS, DEV_TOOLING, USER_INTERFACE),
    },
    {files: ['js/platform/**'], excludedFiles: ['**/__tests__/**'], rules: restrictImports(DEV_TOOLING)},
    {files: ['dev/**', 'e2e/**', 'benchmarks/**'], env: {browser: true, node: true}},
    {files: ['*.config.js', 'scripts/**', 'simulation/**', '**/__tests__/**'], env: {node: true}},
    {files: ['dev/testing/**'], env: {jest: true}},
    {files: ['*.mjs'], parserOptions: {ecmaVersion: 'latest', sourceType: 'module'}},
  ],
};
