import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useContactEmail } from './useContactEmail';
import { useShowToast } from './useShowToast';

/** The function starts a mail to the operator. It is undefined while the address is unknown. */
export function useOpenContactMail(): (() => void) | undefined {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const email = useContactEmail();
  if (!email) return undefined;

  return function openContactMail() {
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast({ kind: 'error', message: t('about.contact.noMailApp', { email }) }),
    );
  };
}
