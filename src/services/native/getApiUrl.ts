import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

export function getApiUrl(): string {
  const apiUrl: string | undefined = Constants.expoConfig?.extra?.apiUrl;
  if (__DEV__) {
    // On a phone, localhost is the phone. The API runs on the host that serves the bundle.
    const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
    return apiUrl ?? `http://${bundlerHost}:${DEVELOPMENT_API_PORT}`;
  }
  // app.config.ts checks this when bundling, but a separate build step embeds the value.
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be an https:// address in a release build, got ${apiUrl}`);
  }
  return apiUrl;
}
