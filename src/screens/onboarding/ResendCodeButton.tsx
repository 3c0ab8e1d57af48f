import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from './useCountdown';
import { api } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SubmitError } from '../../components/form/SubmitError';
import { useLanguage } from '../../hooks/useLanguage';
import { useShowToast } from '../../hooks/useShowToast';
import { describeError } from '../../i18n/describeError';

type Props = { email: string; onSent: () => void };

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useShowToast();
  const [requestCode, { isLoading, error }] = api.useRequestSignInCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  async function resendCode(): Promise<void> {
    const result = await requestCode({ codeRequest: { email, language } });
    if (result.error) return;
    restartCountdown();
    onSent();
    showToast({ message: t('onboarding.code.resent') });
  }

  if (remainingSeconds > 0) {
    return (
      <AppText variant="label" color="muted" align="center">
        {t('onboarding.code.resendIn', { seconds: remainingSeconds })}
      </AppText>
    );
  }
  return (
    <>
      <SubmitError message={error && describeError(t, error)} />
      <Button
        variant="secondary"
        icon="refresh-outline"
        label={t('onboarding.code.resend')}
        isLoading={isLoading}
        onPress={resendCode}
      />
    </>
  );
}
