import type { ReactNode } from 'react';

import { FirstPlotCard } from './FirstPlotCard';
import { HomeHeader } from './HomeHeader';
import { HomeLinks } from './HomeLinks';
import { LogAgainSection } from './LogAgainSection';
import { RecentActivitySection } from './RecentActivitySection';
import { AddActivityButton } from '../../components/activity/AddActivityButton';
import { FirstSyncGate } from '../../components/FirstSyncGate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SyncBanners } from '../../components/SyncBanners';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../store/hooks';
import { selectPlots } from '../../store/recordSelectors';

export function HomeScreen(): ReactNode {
  const hasPlots = useAppSelector((state) => selectPlots(state).length > 0);
  const refreshControl = useRefreshControl();

  return (
    <Screen>
      <HomeHeader hasPlots={hasPlots} />
      <ScrollContent hasFloatingButton={hasPlots} refreshControl={refreshControl}>
        <SyncBanners />
        {hasPlots ? (
          <>
            <HomeLinks />
            <LogAgainSection />
            <RecentActivitySection />
          </>
        ) : (
          <FirstSyncGate>
            <FirstPlotCard />
          </FirstSyncGate>
        )}
      </ScrollContent>
      {hasPlots && <AddActivityButton />}
    </Screen>
  );
}
