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
const STATUS_BAR = {
  group: ['react-native'],
  importNames: ['StatusBar'],
  message: 'It logs an error on iOS, where the view controller owns the status bar. Call useLightStatusBar().',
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

/** The directories of js/ by layer, highest first. A layer imports only from itself and from the layers after it. */
const LAYERS = {
  navigation: 'navigation',
  feature: '{appLock,auth,billing,clientImport,clientRecord,clients,photos,recordSearch,sets,settings}',
  sharedFeature: '{allergies,lashMap,syncStatus}',
  components: 'components',
  context: 'context',
  sync: 'sync',
  store: 'store',
  base: '{api,domain,platform,strings,theme,utilities}',
};
const LAYER_NAMES = Object.keys(LAYERS);
const LAYER_POLICIES = LAYER_NAMES.map((type, layerIndex) => ({
  from: {element: {type}},
  allow: {to: {element: {type: LAYER_NAMES.slice(layerIndex)}}},
}));

function restrictImports(...patterns) {
  return {'no-restricted-imports': ['error', {patterns}]};
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['boundaries', 'import'],
  env: {es2022: true},
  ignorePatterns: ['build/', '*.d.ts'],
  settings: {
    'boundaries/elements': LAYER_NAMES.map(type => ({type, pattern: `js/${LAYERS[type]}`})),
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
  },
  overrides: [
    {
      files: ['js/*/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'boundaries/dependencies': ['error', {default: 'disallow', policies: LAYER_POLICIES}],
        'boundaries/no-unknown-files': 'error',
      },
    },
    {
      files: ['js/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: restrictImports(NATIVE_LIBRARIES, STATUS_BAR, PLATFORM_ADAPTERS, DEV_TOOLING),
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
