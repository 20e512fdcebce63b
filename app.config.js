const { ios: permissionTexts } = require('./locales/native/en.json');
const { version } = require('./package.json');

const APP_ID = 'app.headbadge';
// Expo CLI cannot load constants/theme.js, an ES module. A test holds these equal to the theme.
const PAGE_COLOR = '#000000';
const NAVY_COLOR = '#04223A';
const ACCENT_COLOR = '#FFC107';

module.exports = {
  name: 'Headbadge',
  slug: 'headbadge',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  primaryColor: ACCENT_COLOR,
  locales: { en: './locales/native/en.json', de: './locales/native/de.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY_COLOR },
  },
  extra: { cloudScanEndpoint: process.env.HEADBADGE_CLOUD_SCAN_ENDPOINT || undefined },
  plugins: [
    // Expo applies the first plugin last, so these three can undo what the libraries add.
    './plugins/withMinimalAndroidPermissions',
    './plugins/withoutMlKitMetrics',
    './plugins/withoutRemotePush',
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: PAGE_COLOR },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never requested, but expo-location links the API and App Store Connect demands a text.
        motionUsagePermission: permissionTexts.NSMotionUsageDescription,
      },
    ],
  ],
};
