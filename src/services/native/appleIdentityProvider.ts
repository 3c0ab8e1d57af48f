import {
  AppleAuthenticationScope,
  formatFullName,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import get from 'lodash/get';

import type { IdentityProvider } from '../types';
import { AppleSignInButton } from './AppleSignInButton';
import { isExpoGo } from './isExpoGo';

export const appleIdentityProvider: IdentityProvider = {
  SignInButton: AppleSignInButton,

  // Expo Go gets tokens for its own bundle identifier, which the server refuses.
  isAvailable: async () => !isExpoGo() && isAvailableAsync(),

  async requestCredential() {
    const nonce = randomUUID();
    try {
      const { identityToken, authorizationCode, fullName } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
        // The token carries only the digest, so it cannot be used without the value.
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      if (!identityToken) throw new Error('Apple returned no identityToken');
      // After the first sign-in, every part of fullName is null.
      const displayName = (fullName && formatFullName(fullName)) || null;
      return { identityToken, nonce, authorizationCode, displayName };
    } catch (error) {
      if (get(error, 'code') === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};
