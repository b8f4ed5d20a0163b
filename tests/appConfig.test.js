import { execFileSync } from 'node:child_process';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

// Android grants these at installation, without a prompt.
const INSTALL_TIME_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
];

// expo-dev-client adds this key to find Metro, with a build phase that removes it from a release build.
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

describe('the native configuration after all config plugins', () => {
  let ios;
  let android;

  beforeAll(() => {
    const output = execFileSync(process.execPath, [EXPO_CLI_PATH, 'config', '--type=introspect', '--json'], {
      env: { ...process.env, EXPO_OFFLINE: '1', PASSKEY_DOMAIN: 'tours.example.com' },
    });
    ({ ios, android } = JSON.parse(output)._internal.modResults);
  });

  it('has camera and foreground location as the only runtime permissions on Android', () => {
    const runtimePermissions = android.manifest.manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name'])
      .filter((permission) => !INSTALL_TIME_PERMISSIONS.includes(permission));

    expect(runtimePermissions.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.CAMERA',
    ]);
  });

  it('has camera and foreground location as the only runtime permissions on iOS', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY,
    );

    expect(usageKeys.sort()).toEqual(['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription']);
  });

  it('declares no iOS background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('associates the iOS app with PASSKEY_DOMAIN', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'webcredentials:tours.example.com',
    ]);
  });

  it('disables Android backups', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('raises the AsyncStorage size limit on Android', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '100',
    });
  });
});

describe('EXPO_PUBLIC_API_URL', () => {
  function loadAppConfig(environment) {
    jest.replaceProperty(process, 'env', environment);
    jest.isolateModules(() => require('../app.config'));
  }

  afterEach(() => jest.restoreAllMocks());

  it.each([undefined, 'http://tours.example.com'])(
    'is refused in a release build when it is %s',
    (apiUrl) => {
      expect(() => loadAppConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
        'A release build requires an https:// URL',
      );
    },
  );

  it.each([
    ['production', 'https://tours.example.com'],
    ['development', 'http://192.0.2.10:8000'],
  ])('is accepted in a %s build when it is %s', (mode, apiUrl) => {
    expect(() => loadAppConfig({ NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl })).not.toThrow();
  });
});
