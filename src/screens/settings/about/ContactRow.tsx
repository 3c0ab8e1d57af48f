import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { SettingIcon } from '../../../components/SettingIcon';
import { useContactEmail } from '../../../hooks/useContactEmail';
import { useOpenContactMail } from '../../../hooks/useOpenContactMail';

export function ContactRow(): ReactNode {
  const { t } = useTranslation();
  const openContactMail = useOpenContactMail();
  const email = useContactEmail();

  return (
    <ListRow
      leading={<SettingIcon icon="mail-outline" tone="watering" />}
      title={t('about.contact.title')}
      subtitle={email ?? t('about.contact.unavailable')}
      onPress={openContactMail}
    />
  );
}
