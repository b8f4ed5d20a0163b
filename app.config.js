const { version } = require('./package.json');

const BRAND_COLOR = '#C4471F';
const LIGHT_BACKGROUND_COLOR = '#F8F5F1';
const DARK_BACKGROUND_COLOR = '#130D0B';
// The limit of Google Play.
const MAX_VERSION_CODE = 2_100_000_000;

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const passkeyDomain = process.env.PASSKEY_DOMAIN;
const applicationId = process.env.APPLICATION_ID ?? 'com.tourcheck.scanner';
const buildNumber = process.env.BUILD_NUMBER ?? '1';

// The Expo CLI sets NODE_ENV to production whenever it builds a release bundle.
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`A release build requires an https:// URL in EXPO_PUBLIC_API_URL, received ${apiUrl}`);
}

if (!/^[1-9]\d*$/.test(buildNumber) || Number(buildNumber) > MAX_VERSION_CODE) {
  throw new Error(`BUILD_NUMBER must be an integer from 1 to ${MAX_VERSION_CODE}, received ${buildNumber}`);
}

module.exports = {
  name: 'Tour Check',
  slug: 'tour-check-scanner',
  scheme: 'tourcheck',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" requires it.
      NSPhotoLibraryAddUsageDescription: 'Tour Check saves a guest’s pass when you choose Save Image.',
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    // The tour cache holds guest names and phone numbers, and the device id must not move to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Without the scene life cycle, an app built with the iOS 27 SDK crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Embedded fonts are ready at the first frame.
    [
      'expo-font',
      {
        fonts: [
          '@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf',
          '@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf',
          '@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf',
        ],
      },
    ],
    '@react-native-vector-icons/ionicons',
    // The sitemap route would list every screen without a sign-in.
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-mark.png',
        imageWidth: 112,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-mark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Tour Check uses the camera to scan the QR codes on guest passes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'With location stamps on, Tour Check saves where you changed each guest’s status.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The module always links Core Motion, so the App Store requires this text. No prompt shows it.
        motionUsagePermission:
          'Tour Check’s location library can read motion activity. The app never uses it.',
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false }],
    // A fully boarded tour of 1,000 bookings takes about 1 MB, and tours stay cached for 7 days.
    ['./plugins/withAsyncStorageSize', { sizeMb: 100 }],
    // A pong waits behind a download, so a shorter interval would close a slow connection that works.
    ['./plugins/withOkHttpPing', { intervalSeconds: 30 }],
  ],
};
