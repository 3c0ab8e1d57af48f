import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandButton } from './BrandButton';
import GoogleLogo from '../../../assets/providers/google.svg';
import { useTheme } from '../../theme/ThemeContext';
import type { SignInButtonProps } from '../types';

/** Fixed by Google's branding guidelines. */
const BUTTON_COLORS = {
  light: { color: '#1F1F1F', backgroundColor: '#FFFFFF', borderColor: '#747775' },
  dark: { color: '#E3E3E3', backgroundColor: '#131314', borderColor: '#8E918F' },
};

/** The library's own button would load its native module with the screen. */
export function GoogleSignInButton({ onPress }: SignInButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BrandButton
      label={t('onboarding.welcome.continueWith', { provider: t('account.providers.google') })}
      logo={<GoogleLogo aria-hidden width={20} height={20} />}
      colors={BUTTON_COLORS[useTheme().name]}
      onPress={onPress}
    />
  );
}
