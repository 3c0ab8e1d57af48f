import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import { useMemo } from 'react';

import { summarizePlot, type PlotSummary } from '../../domain/plotSummary';
import type { Activity } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { selectActivities } from '../../store/recordSelectors';
import { selectUser } from '../../store/sessionSlice';

const selectActivitiesByPlotId = createSelector([selectActivities], (activities) =>
  groupBy(activities, 'plotId'),
);

/** Returns all of a plot's activities, newest first, and the totals of `season`. */
export function usePlotActivities(
  plotId: string,
  season: number,
): { activities: Activity[]; summary: PlotSummary } {
  const activitiesByPlotId = useAppSelector(selectActivitiesByPlotId);
  const { region } = useAppSelector(selectUser);
  return useMemo(() => {
    const activities = activitiesByPlotId[plotId] ?? [];
    return { activities, summary: summarizePlot(activities, season, region) };
  }, [activitiesByPlotId, plotId, season, region]);
}
