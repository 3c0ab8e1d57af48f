import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { useContactEmail } from '../../../hooks/useContactEmail';
import { useShowToast } from '../../../hooks/useShowToast';

export function ContactRow(): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const email = useContactEmail();

  function openMailApp(): void {
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast({ kind: 'error', message: t('about.contact.noMailApp', { email }) }),
    );
  }

  return (
    <ListRow
      icon="mail-outline"
      title={t('about.contact.title')}
      subtitle={email ?? t('about.contact.unavailable')}
      onPress={email ? openMailApp : undefined}
    />
  );
}
