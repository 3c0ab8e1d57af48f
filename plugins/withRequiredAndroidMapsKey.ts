import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

/** Without a key, the Maps SDK crashes when a map mounts. This fails `expo prebuild` instead. */
export default function withRequiredAndroidMapsKey(
  config: ExpoConfig,
  { hasApiKey }: { hasApiKey: boolean },
): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    if (!hasApiKey && !manifestConfig.modRequest.introspect) {
      throw new Error('GOOGLE_MAPS_ANDROID_API_KEY is required for an Android build');
    }
    return manifestConfig;
  });
}
