/** Checks as much of a Wear OS build as needs no Android SDK: the Hermes bundle, the manifest and the native modules. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PHONE_ONLY_PACKAGES = [
  '@gorhom/bottom-sheet',
  '@shopify/flash-list',
  'expo-router',
  'react-native-gesture-handler',
  'react-native-paper',
  'react-native-reanimated',
];
const SHARED_MODULES = ['src/scoring/engine.ts', 'src/sync/createMatchStore.ts', 'src/sync/uploadQueue.ts'];
const NON_WATCH_SOURCE_PATTERN = /^\W*(app|dev|test|src\/features)\//;
const MANIFEST_ENTRIES = [
  '<uses-feature android:name="android.hardware.type.watch"/>',
  '<meta-data android:name="com.google.android.wearable.standalone" android:value="false"/>',
  '<uses-permission android:name="android.permission.INTERNET"/>',
  '<uses-permission android:name="android.permission.VIBRATE"/>',
];

function runCommand(cwd: string, command: string, ...args: string[]): string {
  const env = { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' };
  return execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

/** Returns the paths of the bundled source files. */
function checkBundle(outputDirectory: string): string[] {
  runCommand('watch', 'expo', 'export', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory);
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js/android');
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  assert(bundleName, 'The export contains no Hermes bytecode');
  const bundlePath = path.join(bundleDirectory, bundleName);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;

  const forbiddenSources = sources.filter(
    (source) => NON_WATCH_SOURCE_PATTERN.test(source) || PHONE_ONLY_PACKAGES.some((name) => isInPackage(source, name)),
  );
  assert.deepEqual(forbiddenSources, [], 'The watch bundle contains phone, development or test modules');
  const missingModules = SHARED_MODULES.filter((module) => !sources.some((source) => source.endsWith(module)));
  assert.deepEqual(missingModules, [], 'The watch bundle lacks modules that it must share with the phone');
  console.log(`Hermes bundle: ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB, ${sources.length} modules`);
  return sources;
}

function isInPackage(source: string, packageName: string): boolean {
  return source.includes(`node_modules/${packageName}/`);
}

function listNativeModules(projectRoot: string): string[] {
  const options = ['--platform', 'android', '--json'];
  const expoModules: { packageName: string }[] = JSON.parse(
    runCommand(projectRoot, 'expo-modules-autolinking', 'resolve', ...options),
  ).modules;
  const { dependencies } = JSON.parse(
    runCommand(projectRoot, 'expo-modules-autolinking', 'react-native-config', ...options),
  );
  return [...new Set([...expoModules.map(({ packageName }) => packageName), ...Object.keys(dependencies)])];
}

function checkNativeModules(sources: string[]): void {
  const linkedModules = listNativeModules('watch');
  const phoneOnlyModules = linkedModules.filter((name) => PHONE_ONLY_PACKAGES.includes(name));
  assert.deepEqual(phoneOnlyModules, [], 'The watch links native modules that only the phone needs');
  const unlinkedModules = listNativeModules('.').filter(
    (name) => !linkedModules.includes(name) && sources.some((source) => isInPackage(source, name)),
  );
  assert.deepEqual(unlinkedModules, [], 'watch/package.json lacks native modules that the bundle imports');
  console.log(`Native modules: ${linkedModules.join(', ')}`);
}

/** Prebuild writes android/ and rewrites package.json, so it runs on a copy. */
function checkManifest(workDirectory: string): void {
  const projectRoot = path.join(workDirectory, 'watch');
  cpSync('watch', projectRoot, { recursive: true, filter: (source) => path.basename(source) !== 'android' });
  for (const name of ['assets', 'node_modules']) {
    symlinkSync(path.resolve(name), path.join(workDirectory, name), 'junction');
  }
  const template = path.resolve('node_modules/expo/template.tgz');
  runCommand(projectRoot, 'expo', 'prebuild', '--platform', 'android', '--no-install', '--template', template);
  const manifest = readFileSync(path.join(projectRoot, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  const missingEntries = MANIFEST_ENTRIES.filter((entry) => !manifest.includes(entry));
  assert.deepEqual(missingEntries, [], 'AndroidManifest.xml lacks Wear OS entries');
  console.log('AndroidManifest.xml declares a Wear OS app');
}

const workDirectory = mkdtempSync(path.join(tmpdir(), 'rallybook-watch-'));
try {
  checkNativeModules(checkBundle(path.join(workDirectory, 'dist')));
  checkManifest(workDirectory);
} finally {
  rmSync(workDirectory, { recursive: true });
}
