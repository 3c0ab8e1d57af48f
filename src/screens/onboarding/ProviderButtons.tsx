import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProviderSignIn } from './useProviderSignIn';
import { api, type Provider } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SubmitError } from '../../components/form/SubmitError';
import { Skeleton } from '../../components/Skeleton';
import { useServices } from '../../services/ServicesContext';
import { sizes } from '../../theme/tokens';

export function ProviderButtons(): ReactNode {
  const { t } = useTranslation();
  const { identityProviders } = useServices();
  const { data: config, isError, refetch } = api.useGetAppConfigQuery();
  const { providers, pendingProvider, errorMessage, signIn } = useProviderSignIn(config);

  function renderButton(provider: Provider): ReactNode {
    const { SignInButton } = identityProviders[provider];
    const onPress = (): void => void signIn(provider);
    if (provider !== pendingProvider) return <SignInButton key={provider} onPress={onPress} />;
    return (
      <Button
        key={provider}
        isLoading
        variant="secondary"
        label={t('onboarding.welcome.signingIn')}
        onPress={onPress}
      />
    );
  }

  if (!config && isError) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={t('onboarding.welcome.unreachable')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!providers) {
    return Object.keys(identityProviders).map((name) => (
      <Skeleton key={name} width="100%" height={sizes.control} />
    ));
  }
  return (
    <>
      {providers.map(renderButton)}
      <SubmitError message={errorMessage} />
    </>
  );
}
