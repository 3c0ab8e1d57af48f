import isEmpty from 'lodash/isEmpty';
import type { ReactNode } from 'react';

import { FirstActivityCard } from './FirstActivityCard';
import { FirstPlotCard } from './FirstPlotCard';
import { GettingStartedLinks } from './GettingStartedLinks';
import { HomeHeader } from './HomeHeader';
import { HomeLinks } from './HomeLinks';
import { LogAgainSection } from './LogAgainSection';
import { RecentActivitySection } from './RecentActivitySection';
import { useLogbookPreload } from './useLogbookPreload';
import { api } from '../../api/generated';
import { FeaturedChallengeCard } from '../../components/achievements/FeaturedChallengeCard';
import { AddActivityButton } from '../../components/activity/AddActivityButton';
import { FirstSyncGate } from '../../components/FirstSyncGate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SyncBanners } from '../../components/SyncBanners';
import { DueTasksSection } from '../../components/tasks/DueTasksSection';
import { WeatherCard } from '../../components/weather/WeatherCard';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useReminderNavigation } from '../../hooks/useReminderNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectActivities,
  selectDefaultPlot,
  selectPlots,
  selectTasksById,
} from '../../store/recordSelectors';

export function HomeScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const defaultPlot = useAppSelector(selectDefaultPlot);
  const hasPlots = useAppSelector((state) => selectPlots(state).length > 0);
  const hasActivities = useAppSelector((state) => selectActivities(state).length > 0);
  const hasOnlyTasks = useAppSelector((state) => !hasPlots && !isEmpty(selectTasksById(state)));
  const refreshControl = useRefreshControl(() =>
    dispatch(api.util.invalidateTags(['weather', 'notifications', 'challenges'])),
  );
  const preloadLogbook = useLogbookPreload();
  // Home is the only screen that is mounted from launch.
  useReminderNavigation();

  return (
    <Screen>
      <HomeHeader hasPlots={hasPlots} />
      <ScrollContent hasFloatingButton={hasPlots} refreshControl={refreshControl}>
        <SyncBanners />
        {hasPlots ? (
          <>
            {!hasActivities && <FirstActivityCard />}
            {defaultPlot && <WeatherCard plot={defaultPlot} />}
            <HomeLinks />
            <LogAgainSection />
            <DueTasksSection />
            <FeaturedChallengeCard />
            <RecentActivitySection />
          </>
        ) : (
          <FirstSyncGate>
            <FirstPlotCard />
            {hasOnlyTasks && <DueTasksSection />}
            <GettingStartedLinks />
          </FirstSyncGate>
        )}
      </ScrollContent>
      {hasPlots && <AddActivityButton onOpen={preloadLogbook} />}
    </Screen>
  );
}
