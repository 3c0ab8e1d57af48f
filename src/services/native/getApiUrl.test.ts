import Constants from 'expo-constants';

import { getApiUrl } from './getApiUrl';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

afterEach(() => jest.restoreAllMocks());

function configureBuild(build: { isRelease?: boolean; apiUrl?: string; hostUri?: string }) {
  jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', !build.isRelease);
  Object.assign(Constants, {
    expoConfig: { hostUri: build.hostUri, extra: { apiUrl: build.apiUrl } },
  });
}

it('uses the bundler host in development', () => {
  configureBuild({ hostUri: 'laptop.test:8081' });

  expect(getApiUrl()).toBe('http://laptop.test:8000');
});

it('prefers API_URL to the bundler host', () => {
  configureBuild({ hostUri: 'laptop.test:8081', apiUrl: 'http://api.test' });

  expect(getApiUrl()).toBe('http://api.test');
});

it('returns an https API_URL in a release build', () => {
  configureBuild({ isRelease: true, apiUrl: 'https://api.test' });

  expect(getApiUrl()).toBe('https://api.test');
});

it.each([undefined, 'http://api.test'])('rejects API_URL %s in a release build', (apiUrl) => {
  configureBuild({ isRelease: true, apiUrl });

  expect(getApiUrl).toThrow('API_URL must be an https:// address');
});
