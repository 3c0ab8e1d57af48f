import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupBrowser } from './GroupBrowser';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';

/** Opens above the composer, which keeps its draft meanwhile. */
export function GroupListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('community.groups.title')} />
      <GroupBrowser />
    </Screen>
  );
}
