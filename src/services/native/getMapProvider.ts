import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PROVIDER_GOOGLE, type Provider } from 'react-native-maps';

import { isExpoGo } from './isExpoGo';

/**
 * An iOS binary links the Google Maps SDK only when it was built with a key, which Expo Go is not.
 * Asking for Google without the SDK crashes, so those binaries get undefined, which is Apple Maps.
 */
export function getMapProvider(): Provider {
  if (Platform.OS === 'android') return PROVIDER_GOOGLE;
  return Constants.expoConfig?.extra?.hasIosGoogleMaps && !isExpoGo() ? PROVIDER_GOOGLE : undefined;
}
