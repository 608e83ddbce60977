import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import englishPurposes from './src/locales/en/permissions.json';

const APPLICATION_ID = process.env.APPLICATION_ID || 'app.pawflare';
const ANDROID_MAPS_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const IOS_MAPS_KEY = process.env.GOOGLE_MAPS_IOS_API_KEY;

const BRAND_COLOR = '#047857';
const LANGUAGES = ['en', 'es', 'tr'];
const CAMERA_PURPOSE = englishPurposes.ios.NSCameraUsageDescription;
const LOCATION_PURPOSE = englishPurposes.ios.NSLocationWhenInUseUsageDescription;
// Never shown. App Store Connect requires a text for each protected API that a module links.
const MOTION_PURPOSE = englishPurposes.ios.NSMotionUsageDescription;
const PHOTOS_PURPOSE = englishPurposes.ios.NSPhotoLibraryUsageDescription;

const config: ExpoConfig = {
  name: 'Pawflare',
  slug: 'pawflare',
  version,
  scheme: 'pawflare',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./src/locales/${language}/permissions.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // A restored backup would copy this installation's device identity and outbox to another phone.
    allowBackup: false,
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    // Expo's template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-background-task',
    // Below API level 29, expo-image-picker opens the camera only with the storage permission.
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: PHOTOS_PURPOSE,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_PURPOSE,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0F1715' },
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: ANDROID_MAPS_KEY, iosGoogleMapsApiKey: IOS_MAPS_KEY },
    ],
  ],
  extra: { hasMapsKey: { android: Boolean(ANDROID_MAPS_KEY), ios: Boolean(IOS_MAPS_KEY) } },
};

export default config;
