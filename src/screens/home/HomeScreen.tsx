import type { ReactNode } from 'react';

import { FirstPlotCard } from './FirstPlotCard';
import { GettingStartedLinks } from './GettingStartedLinks';
import { HomeHeader } from './HomeHeader';
import { HomeLinks } from './HomeLinks';
import { LogAgainSection } from './LogAgainSection';
import { RecentActivitySection } from './RecentActivitySection';
import { api } from '../../api/generated';
import { AddActivityButton } from '../../components/activity/AddActivityButton';
import { FirstSyncGate } from '../../components/FirstSyncGate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SyncBanners } from '../../components/SyncBanners';
import { DueTasksSection } from '../../components/tasks/DueTasksSection';
import { WeatherCard } from '../../components/weather/WeatherCard';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDefaultPlot, selectPlots } from '../../store/recordSelectors';

export function HomeScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const defaultPlot = useAppSelector(selectDefaultPlot);
  const hasPlots = useAppSelector((state) => selectPlots(state).length > 0);
  const refreshControl = useRefreshControl(() =>
    dispatch(api.util.invalidateTags(['weather', 'notifications'])),
  );

  return (
    <Screen>
      <HomeHeader hasPlots={hasPlots} />
      <ScrollContent hasFloatingButton={hasPlots} refreshControl={refreshControl}>
        <SyncBanners />
        {hasPlots ? (
          <>
            {defaultPlot && <WeatherCard plot={defaultPlot} />}
            <HomeLinks />
            <LogAgainSection />
            <DueTasksSection />
            <RecentActivitySection />
          </>
        ) : (
          <FirstSyncGate>
            <FirstPlotCard />
            <GettingStartedLinks />
          </FirstSyncGate>
        )}
      </ScrollContent>
      {hasPlots && <AddActivityButton />}
    </Screen>
  );
}
