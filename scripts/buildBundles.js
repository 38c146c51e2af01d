// Builds and checks the bundles of both platforms, and runs the native checks that need neither SDK.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'bundles');
const NODE_MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
const REACT_NATIVE_CLI = 'react-native/cli.js';
const EXPO_AUTOLINKING_CLI = 'expo-modules-autolinking/bin/expo-modules-autolinking.js';
const CODEGEN_SCRIPT = 'react-native/scripts/generate-codegen-artifacts.js';
const HERMES_DIRECTORY_NAMES = {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'};

const PLATFORMS = [
  {name: 'android', expoName: 'android', localModuleNames: ['native-billing', 'recents-privacy']},
  {name: 'ios', expoName: 'apple', localModuleNames: ['native-billing', 'status-bar-style']},
];

// These bundles are only inspected. Gradle and Xcode build the ones that ship, with the real settings.
const EXAMPLE_SETTINGS = {
  API_URL: 'https://api.example.com',
  GOOGLE_WEB_CLIENT_ID: 'example-web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: 'example-ios.apps.googleusercontent.com',
};

function runPackageScript(scriptPath, scriptArguments) {
  return execFileSync(process.execPath, [path.join(NODE_MODULES_DIRECTORY, scriptPath), ...scriptArguments], {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, ...EXAMPLE_SETTINGS},
    encoding: 'utf8',
  });
}

function buildReleaseBundle(platform, bundlePath) {
  runPackageScript(REACT_NATIVE_CLI, [
    'bundle',
    `--platform=${platform.name}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function buildDebugBundle(platform, bundlePath) {
  runPackageScript(REACT_NATIVE_CLI, [
    'bundle',
    `--platform=${platform.name}`,
    '--dev=true',
    '--entry-file=dev/phoneEntry.js',
    `--bundle-output=${bundlePath}`,
  ]);
}

function assertNoDevModules(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map(source => path.relative(PROJECT_DIRECTORY, source));
  assert.ok(sourcePaths.includes('index.js'), `The source map of ${bundlePath} does not list index.js`);

  const devPaths = sourcePaths.filter(sourcePath => sourcePath.startsWith(`dev${path.sep}`));
  assert.equal(devPaths.length, 0, `${bundlePath} contains dev modules: ${devPaths.join(', ')}`);
}

function compileBytecode(bundlePath) {
  const compilerDirectory = path.join(NODE_MODULES_DIRECTORY, 'hermes-compiler', 'hermesc');
  const compilerPath = path.join(compilerDirectory, HERMES_DIRECTORY_NAMES[process.platform], 'hermesc');
  execFileSync(compilerPath, ['-O0', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
}

function assertProjectDetected(platform) {
  const {project} = JSON.parse(runPackageScript(REACT_NATIVE_CLI, ['config', '--platform', platform.name]));
  assert.ok(project[platform.name], `react-native config does not detect the ${platform.name} project`);
}

function assertLocalModulesLinked(platform) {
  const output = runPackageScript(EXPO_AUTOLINKING_CLI, ['resolve', '--platform', platform.expoName, '--json']);
  const linkedNames = JSON.parse(output).modules.map(({packageName}) => packageName);
  for (const moduleName of platform.localModuleNames) {
    assert.ok(linkedNames.includes(moduleName), `Autolinking does not find modules/${moduleName} for ${platform.name}`);
  }
}

function generateNativeBindings(platform, outputDirectory) {
  runPackageScript(CODEGEN_SCRIPT, [
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform.name}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
}

fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
for (const platform of PLATFORMS) {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform.name);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  fs.mkdirSync(platformDirectory, {recursive: true});

  assertProjectDetected(platform);
  assertLocalModulesLinked(platform);
  generateNativeBindings(platform, path.join(platformDirectory, 'codegen'));
  console.log(`${platform.name}: autolinking and codegen succeeded`);

  buildReleaseBundle(platform, bundlePath);
  assertNoDevModules(bundlePath);
  compileBytecode(bundlePath);
  console.log(`${platform.name}: the release bundle compiles with Hermes and contains nothing from dev/`);

  buildDebugBundle(platform, path.join(platformDirectory, 'debug.bundle'));
  console.log(`${platform.name}: the debug entry bundles`);
}
