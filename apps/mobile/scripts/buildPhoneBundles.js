// Exports the Android and iOS bundles to dist/, and checks them and the native configuration.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const APP_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const TOOLING_SOURCE_PATTERN = /(^|\/apps\/mobile)\/(dev|test|e2e|benchmarks|scripts)\//;
const NATIVE_INPUTS = [
  'app.json',
  'app.config.js',
  'package.json',
  'assets',
  'plugins',
  'lib/services/serverUrl.js',
];
const NATIVE_CHECKS = [
  ['android/gradle.properties', /AsyncStorage_db_size_in_MB=256/],
  ['android/app/src/main/AndroidManifest.xml', /<package android:name="com\.whatsapp\.w4b"/],
  ['android/app/src/main/AndroidManifest.xml', /android:usesCleartextTraffic="false"/],
  ['android/app/src/main/res/values/styles.xml', /<item name="colorAccent">/],
  ['ios/Toran/Info.plist', /<string>whatsapp<\/string>/],
  ['ios/Toran/Info.plist', /^(?![^]*UsageDescription)/],
  ['ios/Toran/Toran.entitlements', /^(?![^]*aps-environment)/],
];

// The reserved example address lets CI check a build that nobody installs.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? 'https://toran.example';

function runExpo(directory, expoArguments) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: directory,
    env: { ...process.env, EXPO_PUBLIC_SERVER_URL: serverUrl },
    stdio: 'inherit',
  });
}

function checkBundles() {
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo(APP_DIRECTORY, [
    'export',
    ...platforms,
    ...bytecode,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);

  const mapNames = fs
    .readdirSync(OUTPUT_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.map'));
  assert.equal(mapNames.length, 2, 'expected one source map for each platform');
  for (const mapName of mapNames) {
    const { sources } = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, mapName), 'utf8'));
    assert.ok(
      sources.includes('/apps/mobile/App.js'),
      `${mapName} does not list /apps/mobile/App.js`,
    );
    const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
    assert.deepEqual(toolingSources, [], `${mapName} holds development code`);
  }
}

/** Runs prebuild on a copy, because it rewrites package.json and adds android/ and ios/. */
function checkNativeProjects() {
  const directory = fs.mkdtempSync(path.join(tmpdir(), 'toran-prebuild-'));
  try {
    for (const name of NATIVE_INPUTS) {
      fs.cpSync(path.join(APP_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    fs.symlinkSync(
      path.resolve(APP_DIRECTORY, '../../node_modules'),
      path.join(directory, 'node_modules'),
    );
    runExpo(directory, ['prebuild', '--no-install']);
    for (const [name, pattern] of NATIVE_CHECKS) {
      assert.match(
        fs.readFileSync(path.join(directory, name), 'utf8'),
        pattern,
        `${name} must match ${pattern}`,
      );
    }
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

checkNativeProjects();
checkBundles();
console.log(`The bundles are in ${OUTPUT_DIRECTORY}`);
