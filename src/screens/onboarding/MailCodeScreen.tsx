import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodePurpose } from './credentialsForm';
import { MailCodeForm } from './MailCodeForm';
import { NewPasswordForm } from './NewPasswordForm';
import type { AuthResponse } from '../../api/generated';
import { useSessionControls } from '../../auth/SessionContext';
import { writeSession } from '../../auth/sessionStorage';
import { useServices } from '../../services/ServicesContext';

/** Opened once a code has been mailed to `email`. */
type Props = StaticScreenProps<{ email: string; purpose: CodePurpose }>;

export function MailCodeScreen({ route }: Props): ReactNode {
  const { email, purpose } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { startSession } = useSessionControls();
  const [verifiedSession, setVerifiedSession] = useState<AuthResponse>();

  async function acceptSession(session: AuthResponse): Promise<void> {
    // The first proof of an address removes the password that it was registered with.
    const needsPassword = purpose === 'passwordReset' || !session.user.hasPassword;
    if (!needsPassword || !navigation.isFocused()) return startSession(session);
    // Stored now, so that closing the app during the next step does not cost the sign-in.
    await writeSession(services, session);
    setVerifiedSession(session);
  }

  if (verifiedSession) return <NewPasswordForm session={verifiedSession} />;
  return (
    <MailCodeForm
      title={t(`onboarding.code.headers.${purpose}`)}
      email={email}
      onVerified={acceptSession}
    />
  );
}
