import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppealBanner } from './AppealBanner';

export function SuspensionBanner(): ReactNode {
  const { t } = useTranslation();
  return <AppealBanner icon="pause-circle-outline" message={t('errors.posting_suspended')} />;
}
