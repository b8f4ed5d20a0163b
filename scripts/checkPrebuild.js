// Generates the iOS and Android projects in a temporary directory and checks their settings. It needs no SDK.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, describe, it } = require('node:test');

const { default: plist } = require('@expo/plist');
const { AndroidConfig } = require('expo/config-plugins');

const SOURCE_DIRECTORY = path.dirname(__dirname);
// Prebuild edits package.json, so the project's own files are copied.
const COPIED_PATHS = ['app.config.js', 'package.json', 'assets', 'plugins'];
const BUILD_SETTINGS = { BUILD_NUMBER: '42', PASSKEY_DOMAIN: 'tours.example.com' };
const MANROPE_FILE_NAMES = ['Manrope_500Medium.ttf', 'Manrope_700Bold.ttf', 'Manrope_800ExtraBold.ttf'];

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tour-check-prebuild-'));

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function generateNativeProjects() {
  for (const name of COPIED_PATHS) {
    fs.cpSync(path.join(SOURCE_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(SOURCE_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, ...BUILD_SETTINGS, APPLICATION_ID: 'com.example.tours', EXPO_OFFLINE: '1' },
  });
}

before(generateNativeProjects);
after(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('the iOS project', () => {
  const readInfoPlist = () => plist.parse(readProjectFile('ios/TourCheck/Info.plist'));

  it('uses the scene life cycle', () => {
    assert.ok(readInfoPlist().UIApplicationSceneManifest);
    assert.match(readProjectFile('ios/TourCheck/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  });

  it('takes its build number from BUILD_NUMBER', () => {
    assert.equal(readInfoPlist().CFBundleVersion, '42');
  });

  it('has only the expected purpose texts', () => {
    const usageKeys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(usageKeys.sort(), [
      'NSCameraUsageDescription',
      // expo-dev-client adds this key, and a build phase that removes it from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
  });

  it('has only the background modes of the task modules', () => {
    assert.deepEqual(readInfoPlist().UIBackgroundModes.sort(), ['fetch', 'processing']);
  });

  it('permits the identifier of the background task', () => {
    assert.deepEqual(readInfoPlist().BGTaskSchedulerPermittedIdentifiers, [
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  it('registers the fonts', () => {
    assert.deepEqual(readInfoPlist().UIAppFonts.sort(), ['Ionicons.ttf', ...MANROPE_FILE_NAMES]);
  });

  it('is associated with PASSKEY_DOMAIN', () => {
    const entitlements = plist.parse(readProjectFile('ios/TourCheck/TourCheck.entitlements'));

    assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
      'webcredentials:tours.example.com',
    ]);
  });
});

describe('the Android project', () => {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const readManifest = () => AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);

  it('takes its versionCode from BUILD_NUMBER', () => {
    assert.match(readProjectFile('android/app/build.gradle'), /versionCode 42\n/);
  });

  it('has only the expected permissions', async () => {
    const { manifest } = await readManifest();

    const permissions = manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name']);

    assert.deepEqual(permissions.sort(), [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
  });

  // Gradle adds Ionicons from its package.
  it('embeds Manrope', () => {
    const fileNames = fs.readdirSync(path.join(projectDirectory, 'android/app/src/main/assets/fonts'));

    assert.deepEqual(fileNames.sort(), MANROPE_FILE_NAMES);
  });

  it('disables backups', async () => {
    const { manifest } = await readManifest();

    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  });

  it('raises the AsyncStorage size limit', () => {
    assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=100$/m);
  });

  it('sets the HTTP/2 ping interval before React Native loads', () => {
    const source = readProjectFile('android/app/src/main/java/com/example/tours/MainApplication.kt');

    assert.match(source, /pingInterval\(30, TimeUnit\.SECONDS\).*loadReactNative\(this\)/s);
  });
});
