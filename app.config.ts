import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withGradleProperties } from 'expo/config-plugins';

import englishPermissions from './assets/locales/en.json';
import { version } from './package.json';

const APP_IDENTIFIER = 'app.cropkin.mobile';
const permissionTexts = englishPermissions.ios;
const googleIosClientId = process.env.GOOGLE_IOS_CLIENT_ID;

/** Google returns to an iOS app through a URL scheme, which is the reversed client id. */
const googleSignInPlugins: [string, object][] = googleIosClientId
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
      ],
    ]
  : [];

/** Android caps AsyncStorage at 6 MB by default, which a few seasons of activities exceed. */
function withLargerAsyncStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
    return gradleConfig;
  });
}

/** Without a key, the Maps SDK crashes when a map mounts. This fails the native build instead. */
function withRequiredAndroidMapsKey(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    if (!process.env.GOOGLE_MAPS_ANDROID_API_KEY && !manifestConfig.modRequest.introspect) {
      throw new Error('GOOGLE_MAPS_ANDROID_API_KEY is required for an Android build');
    }
    return manifestConfig;
  });
}

const appConfig: ExpoConfig = {
  name: 'Cropkin',
  slug: 'cropkin',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  locales: { en: './assets/locales/en.json', fr: './assets/locales/fr.json' },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon.png',
      backgroundColor: '#1F7A1F',
    },
  },
  extra: { apiUrl: process.env.API_URL, googleIosClientId },
  plugins: [
    ...googleSignInPlugins,
    '@react-native-community/datetimepicker',
    'expo-apple-authentication',
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: '#1F7A1F' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-icon.png',
        imageWidth: 128,
        backgroundColor: '#F8FBF8',
        dark: { backgroundColor: '#0F1710' },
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
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ],
};

export default withRequiredAndroidMapsKey(withLargerAsyncStorage(appConfig));
