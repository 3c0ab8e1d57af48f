import Ionicons from '@expo/vector-icons/Ionicons';
import type { AxiosInstance } from 'axios';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Provider } from '../../src/api/generated';
import { BrandButton } from '../../src/services/native/BrandButton';
import { GoogleSignInButton } from '../../src/services/native/GoogleSignInButton';
import type { Services, SignInButtonProps } from '../../src/services/types';
import { useTheme } from '../../src/theme/ThemeContext';

const DISPLAY_NAME = 'Walled Garden';
const APPLE_COLORS = {
  light: { color: '#FFFFFF', backgroundColor: '#000000', borderColor: '#000000' },
  dark: { color: '#000000', backgroundColor: '#FFFFFF', borderColor: '#FFFFFF' },
};

function FakeAppleSignInButton({ onPress }: SignInButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = APPLE_COLORS[useTheme().name];
  return (
    <BrandButton
      label={t('onboarding.welcome.continueWith', { provider: t('account.providers.apple') })}
      logo={<Ionicons aria-hidden name="logo-apple" size={20} color={colors.color} />}
      colors={colors}
      onPress={onPress}
    />
  );
}

/** A browser prompt replaces each provider's sheet, and the development server signs the token. */
export function createFakeIdentityProviders(
  httpClient: AxiosInstance,
): Services['identityProviders'] {
  async function requestToken(provider: Provider, claims: object): Promise<string | null> {
    const email = prompt(`Address of the simulated ${provider} account`, `${provider}@example.com`);
    if (!email) return null;
    const response = await httpClient.post('/dev/identity-tokens', { provider, email, ...claims });
    return response.data.identityToken;
  }

  return {
    apple: {
      SignInButton: FakeAppleSignInButton,
      isAvailable: async () => true,
      async requestCredential() {
        const nonce = randomUUID();
        const nonceDigest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
        const identityToken = await requestToken('apple', { nonce: nonceDigest });
        if (!identityToken) return null;
        return { identityToken, nonce, authorizationCode: randomUUID(), displayName: DISPLAY_NAME };
      },
    },
    google: {
      SignInButton: GoogleSignInButton,
      isAvailable: async () => true,
      async requestCredential() {
        const identityToken = await requestToken('google', { name: DISPLAY_NAME });
        return identityToken ? { identityToken } : null;
      },
    },
  };
}
