import {
  AppleAuthenticationScope,
  formatFullName,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { IdentityProvider } from '../types';
import { AppleSignInButton } from './AppleSignInButton';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const appleIdentityProvider: IdentityProvider = {
  SignInButton: AppleSignInButton,

  isAvailable: () => isAvailableAsync(),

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
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
