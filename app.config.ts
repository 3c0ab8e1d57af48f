import type { ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';
import { version } from './package.json';

const APP_IDENTIFIER = 'app.cropkin.mobile';
const PRIMARY_COLORS = { light: '#1F7A1F', dark: '#7FD07A' };
const PAGE_COLORS = { light: '#F8FBF8', dark: '#0F1710' };

const apiUrl = process.env.API_URL;
const buildNumber = process.env.BUILD_NUMBER ?? '1';
const googleIosClientId = process.env.GOOGLE_IOS_CLIENT_ID;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

// Expo sets NODE_ENV when it bundles a release, so this fails the Xcode or Gradle build.
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`API_URL must be an https:// address in a release build, got ${apiUrl}`);
}
if (!/^[1-9]\d*$/.test(buildNumber)) {
  throw new Error(`BUILD_NUMBER must be a positive integer, got "${buildNumber}"`);
}

const permissionTexts = englishTexts.ios;

/** Google returns to an iOS app through a URL scheme, which is the reversed client id. */
const googleSignInPlugins: [string, object][] = googleIosClientId
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
      ],
    ]
  : [];

/** From the libraries' own manifests, which Apple does not reliably read in static CocoaPods. */
const API_ACCESS_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'OtherFinancialInfo',
  'OtherUserContent',
  'PhotosorVideos',
  'PreciseLocation',
  'UserID',
];

const appConfig: ExpoConfig = {
  name: 'Cropkin',
  slug: 'cropkin',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLORS.light,
  icon: './assets/brand/icon.png',
  locales: { en: './assets/locales/en.json', fr: './assets/locales/fr.json' },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A development build reaches the bundler and the API over HTTP, on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_ACCESS_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: Number(buildNumber),
    // A restored queue would replay old edits, and a backup would outlive an account's deletion.
    allowBackup: false,
    // react-native-screens does not support it: the gesture would leave the app from any screen.
    predictiveBackGestureEnabled: false,
    // WRITE_EXTERNAL_STORAGE stays, since expo-image-picker's camera requires it before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon.png',
      backgroundColor: PRIMARY_COLORS.light,
    },
  },
  extra: { apiUrl, googleIosClientId, hasIosGoogleMaps: Boolean(iosGoogleMapsApiKey) },
  plugins: [
    // Plugins modify a file in reverse order, so this one follows expo-notifications.
    './plugins/withoutPushEntitlement',
    ['./plugins/withAndroidAccentColor', PRIMARY_COLORS],
    './plugins/withLargerAsyncStorage',
    ['./plugins/withRequiredAndroidMapsKey', { hasApiKey: Boolean(androidGoogleMapsApiKey) }],
    ...googleSignInPlugins,
    '@react-native-community/datetimepicker',
    'expo-apple-authentication',
    // An app built with the iOS 27 SDK crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['en', 'fr'], supportsRTL: false }],
    [
      'expo-notifications',
      { icon: './assets/brand/notification-icon.png', color: PRIMARY_COLORS.light },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-icon.png',
        imageWidth: 128,
        backgroundColor: PAGE_COLORS.light,
        dark: { backgroundColor: PAGE_COLORS.dark },
      },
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
        // Never shown. expo-location links Core Motion, so App Store Connect requires this text.
        motionUsagePermission: permissionTexts.NSMotionUsageDescription,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
};

export default appConfig;
