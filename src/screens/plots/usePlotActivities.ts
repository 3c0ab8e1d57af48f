import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import { useMemo } from 'react';

import { useSeasons } from '../../components/plots/useSeasons';
import { listHarvestRestrictions, type HarvestRestriction } from '../../domain/harvestRestrictions';
import { summarizePlot, type PlotSummary } from '../../domain/plotSummary';
import type { Activity } from '../../domain/records';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store/hooks';
import { selectActivities } from '../../store/recordSelectors';
import { selectUser } from '../../store/sessionSlice';

const selectActivitiesByPlotId = createSelector([selectActivities], (activities) =>
  groupBy(activities, 'plotId'),
);

/** Returns a plot's activities, newest first, this season's totals and today's restrictions. */
export function usePlotActivities(plotId: string): {
  activities: Activity[];
  summary: PlotSummary;
  restrictions: HarvestRestriction[];
} {
  const activitiesByPlotId = useAppSelector(selectActivitiesByPlotId);
  const { region } = useAppSelector(selectUser);
  const { currentSeason } = useSeasons();
  const today = useToday();
  return useMemo(() => {
    const activities = activitiesByPlotId[plotId] ?? [];
    return {
      activities,
      summary: summarizePlot(activities, currentSeason, region),
      restrictions: listHarvestRestrictions(activities, today),
    };
  }, [activitiesByPlotId, plotId, currentSeason, region, today]);
}
