import { execFileSync } from 'node:child_process';

import englishTexts from '../assets/locales/en.json';
import frenchTexts from '../assets/locales/fr.json';

afterEach(() => jest.restoreAllMocks());

function loadAppConfig(variables: Partial<NodeJS.ProcessEnv>) {
  jest.replaceProperty(process, 'env', { ...process.env, ...variables });
  jest.resetModules();
  return jest.requireActual('../app.config').default;
}

it.each([undefined, 'http://api.test'])('refuses a release bundle with API_URL %s', (apiUrl) => {
  expect(() => loadAppConfig({ NODE_ENV: 'production', API_URL: apiUrl })).toThrow(/^API_URL/);
});

it('passes an https API_URL to a release bundle', () => {
  const { extra } = loadAppConfig({ NODE_ENV: 'production', API_URL: 'https://api.test' });

  expect(extra.apiUrl).toBe('https://api.test');
});

it('passes BUILD_NUMBER to both platforms', () => {
  expect(loadAppConfig({ BUILD_NUMBER: '12' })).toMatchObject({
    ios: { buildNumber: '12' },
    android: { versionCode: 12 },
  });
});

it('refuses a BUILD_NUMBER that is not an integer', () => {
  expect(() => loadAppConfig({ BUILD_NUMBER: '1.2' })).toThrow(/^BUILD_NUMBER/);
});

it('translates every permission text', () => {
  expect(Object.keys(frenchTexts.ios)).toEqual(Object.keys(englishTexts.ios));
});

describe('after the config plugins have run', () => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']);
  const { ios, android } = JSON.parse(String(output))._internal.modResults;

  it('iOS uses the scene life cycle', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  it('iOS has the motion text that App Store Connect requires', () => {
    expect(ios.infoPlist).toHaveProperty('NSMotionUsageDescription');
  });

  it('iOS has no permission text from a library', () => {
    const entries = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('Description'));

    expect(Object.fromEntries(entries)).toEqual(englishTexts.ios);
  });

  it('iOS has only the Sign in with Apple entitlement', () => {
    expect(Object.keys(ios.entitlements)).toEqual(['com.apple.developer.applesignin']);
  });

  it('Android has no backup', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it("Android's theme has an accent color", () => {
    expect(android.styles.resources.style[0].item).toContainEqual({
      $: { name: 'colorAccent' },
      _: '@color/colorAccent',
    });
  });

  it('Android raises the size limit of AsyncStorage', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '512' }),
    );
  });
});
