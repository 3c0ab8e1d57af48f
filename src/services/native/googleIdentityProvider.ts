import type * as GoogleLibrary from '@react-native-google-signin/google-signin';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { IdentityProvider } from '../types';
import { GoogleSignInButton } from './GoogleSignInButton';
import { isExpoGo } from './isExpoGo';

/** A static import would throw at launch in Expo Go, which lacks the native module. */
function loadGoogleLibrary(): typeof GoogleLibrary {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot run import().
  return require('@react-native-google-signin/google-signin');
}

export const googleIdentityProvider: IdentityProvider = {
  SignInButton: GoogleSignInButton,

  async isAvailable({ googleIosClientId }) {
    if (isExpoGo()) return false;
    if (Platform.OS === 'android') return true;
    // The iOS SDK needs the client id's URL scheme, which is fixed at build time.
    const builtClientId: unknown = Constants.expoConfig?.extra?.googleIosClientId;
    return googleIosClientId !== null && googleIosClientId === builtClientId;
  },

  async requestCredential({ googleWebClientId, googleIosClientId }) {
    const { GoogleSignin } = loadGoogleLibrary();
    GoogleSignin.configure({
      webClientId: googleWebClientId ?? undefined,
      iosClientId: googleIosClientId ?? undefined,
    });
    await GoogleSignin.hasPlayServices();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') return null;

    // Otherwise the SDK keeps the account, and skips the account chooser next time.
    await GoogleSignin.signOut();
    if (!response.data.idToken) throw new Error('Google returned no idToken');
    return { identityToken: response.data.idToken };
  },
};
