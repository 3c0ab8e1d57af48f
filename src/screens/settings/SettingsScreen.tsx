import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from './AccountSection';
import { AppVersion } from './AppVersion';
import { CommunitySection } from './CommunitySection';
import { DataSection } from './DataSection';
import { PreferencesSection } from './PreferencesSection';
import { ProfileSection } from './ProfileSection';
import { SyncSection } from './SyncSection';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StackHeader } from '../../components/StackHeader';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScrollContent>
        <ProfileSection />
        <PreferencesSection />
        <CommunitySection />
        <SyncSection />
        <DataSection />
        <AccountSection />
        <AppVersion />
      </ScrollContent>
    </Screen>
  );
}
