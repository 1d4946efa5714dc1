import type { ExpoConfig } from 'expo/config';

import englishLocale from './assets/locales/en.json';

const APPLICATION_ID = 'za.org.nawe.app';
const PRIMARY_COLOR = '#1B5E35';
const BACKGROUND_COLOR = '#F9F5F0';
const LANGUAGES = ['en', 'zu', 'xh', 'af', 'st'];

const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
const operatorContact = process.env.OPERATOR_CONTACT?.trim();

// Gradle and Xcode evaluate this file with NODE_ENV=production for a release, so an error fails the build.
if (process.env.NODE_ENV === 'production') {
  if (!apiBaseUrl?.startsWith('https://') || !URL.canParse(apiBaseUrl)) {
    throw new Error(`A release needs an https origin in EXPO_PUBLIC_API_URL, got "${apiBaseUrl ?? ''}"`);
  }
  if (!operatorContact) throw new Error('A release needs OPERATOR_CONTACT for the privacy notice');
}

const config: ExpoConfig = {
  name: 'Nawe',
  slug: 'nawe',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  updates: { enabled: false },
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`])),
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // Without it, Android 12 and later can deliver a check-in reminder after the deadline.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these. The app uses the system pickers and never writes to shared storage.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    userInterfaceStyle: 'light',
    infoPlist: {
      ...englishLocale.ios,
      CFBundleAllowMixedLocalizations: true,
      UIBackgroundModes: ['audio', 'location'],
    },
  },
  plugins: [
    './plugins/with-no-backup.ts',
    './plugins/with-launcher-disguise.ts',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        locationFullAccuracyPermission: false,
      },
    ],
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    'expo-background-task',
    'expo-image-picker',
    'expo-contacts',
    // The icon is a plain dot, because the location service also shows it, above the calculator too.
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PRIMARY_COLOR, enableRemoteNotifications: false },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey, iosGoogleMapsApiKey: iosMapsKey }],
    'react-native-quick-crypto',
  ],
  extra: {
    apiBaseUrl,
    operatorContact,
    hasGoogleMapsKey: { android: Boolean(androidMapsKey), ios: Boolean(iosMapsKey) },
  },
};

export default config;
