import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenContactMail } from '../../hooks/useOpenContactMail';
import { Banner } from '../Banner';
import type { Glyph } from '../Icon';

type Props = { icon: Glyph; message: string };

/** Tells the user of a moderator's decision, and lets them write to the operator about it. */
export function AppealBanner({ icon, message }: Props): ReactNode {
  const { t } = useTranslation();
  const openContactMail = useOpenContactMail();
  return (
    <Banner
      tone="warning"
      icon={icon}
      message={message}
      action={openContactMail && { label: t('moderation.appeal'), onPress: openContactMail }}
    />
  );
}
