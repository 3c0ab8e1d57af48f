import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type AppConfig, type Provider } from '../../api/generated';
import { useSessionControls } from '../../auth/SessionContext';
import { useLanguage } from '../../hooks/useLanguage';
import { describeError } from '../../i18n/describeError';
import { useServices } from '../../services/ServicesContext';

type ProviderSignIn = {
  /** Those that the server enables and this phone supports. Undefined until both are known. */
  providers?: Provider[];
  pendingProvider?: Provider;
  errorMessage?: string;
  signIn(provider: Provider): Promise<void>;
};

export function useProviderSignIn(config: AppConfig | undefined): ProviderSignIn {
  const { t } = useTranslation();
  const language = useLanguage();
  const { identityProviders } = useServices();
  const { startSession } = useSessionControls();
  const [signInWithProvider] = api.useSignInWithProviderMutation();
  const isPending = useRef(false);
  const [providers, setProviders] = useState<Provider[]>();
  const [pendingProvider, setPendingProvider] = useState<Provider>();
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    if (!config) return;
    const checks = config.providers.map((name) => identityProviders[name].isAvailable(config));
    void Promise.all(checks).then((results) =>
      setProviders(config.providers.filter((_, index) => results[index])),
    );
  }, [config, identityProviders]);

  async function signIn(provider: Provider): Promise<void> {
    if (!config || isPending.current) return;
    isPending.current = true;
    setPendingProvider(provider);
    setErrorMessage(undefined);
    try {
      const credential = await identityProviders[provider].requestCredential(config);
      if (!credential) return;
      const { data, error } = await signInWithProvider({
        providerSignInRequest: { ...credential, provider, language },
      });
      if (error) setErrorMessage(describeError(t, error));
      else await startSession(data).catch(() => setErrorMessage(t('common.sync.storageFailed')));
    } catch {
      const providerName = t(`account.providers.${provider}`);
      setErrorMessage(t('onboarding.welcome.providerFailed', { provider: providerName }));
    } finally {
      isPending.current = false;
      setPendingProvider(undefined);
    }
  }

  return { providers, pendingProvider, errorMessage, signIn };
}
