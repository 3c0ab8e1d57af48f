import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';
import { PROVIDER_GOOGLE, type Provider } from 'react-native-maps';

/**
 * An iOS binary links the Google Maps SDK only when it was built with a key, which Expo Go is not.
 * Asking for Google without the SDK crashes, so those binaries get undefined, which is Apple Maps.
 */
export function getMapProvider(): Provider {
  if (Platform.OS === 'android') return PROVIDER_GOOGLE;
  const isExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
  const hasApiKey = Constants.expoConfig?.plugins?.some(
    (plugin) =>
      Array.isArray(plugin) && plugin[0] === 'react-native-maps' && plugin[1]?.iosGoogleMapsApiKey,
  );
  return hasApiKey && !isExpoGo ? PROVIDER_GOOGLE : undefined;
}
