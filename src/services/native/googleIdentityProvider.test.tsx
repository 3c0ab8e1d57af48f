import { GoogleSignin, type SignInResponse } from '@react-native-google-signin/google-signin';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { googleIdentityProvider } from './googleIdentityProvider';
import { APP_CONFIG } from '../../../tests/appConfig';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {},
  ExecutionEnvironment: { StoreClient: 'storeClient' },
}));

const SUCCESS = { type: 'success', data: { idToken: 'token' } };

function setBuild(executionEnvironment: string, googleIosClientId?: string | null) {
  Object.assign(Constants, { executionEnvironment, expoConfig: { extra: { googleIosClientId } } });
}

function requestCredential(response: object) {
  jest.mocked(GoogleSignin.signIn).mockResolvedValueOnce(response as SignInResponse);
  return googleIdentityProvider.requestCredential(APP_CONFIG);
}

it('is available in a build with the iOS client id of the server', async () => {
  setBuild('bare', APP_CONFIG.googleIosClientId);

  expect(await googleIdentityProvider.isAvailable(APP_CONFIG)).toBe(true);
});

it('is available only on Android in a build without an iOS client id', async () => {
  setBuild('bare');

  expect(await googleIdentityProvider.isAvailable(APP_CONFIG)).toBe(Platform.OS === 'android');
});

it('is unavailable in Expo Go', async () => {
  setBuild('storeClient', APP_CONFIG.googleIosClientId);

  expect(await googleIdentityProvider.isAvailable(APP_CONFIG)).toBe(false);
});

it('requests a token for the client ids of the server', async () => {
  expect(await requestCredential(SUCCESS)).toEqual({ identityToken: 'token' });
  expect(GoogleSignin.configure).toHaveBeenCalledWith({
    webClientId: APP_CONFIG.googleWebClientId,
    iosClientId: APP_CONFIG.googleIosClientId,
  });
});

it('leaves no account in the SDK', async () => {
  await requestCredential(SUCCESS);

  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});

it('resolves to null on cancel', async () => {
  expect(await requestCredential({ type: 'cancelled', data: null })).toBeNull();
});

it('rejects a response without a token', async () => {
  await expect(requestCredential({ ...SUCCESS, data: { idToken: null } })).rejects.toThrow(
    'idToken',
  );
});
