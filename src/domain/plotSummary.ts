import { calculateActivityTotals, type ActivityTotals } from './activityTotals';
import type { Activity } from './records';
import { getSeason } from './seasons';
import type { Region } from '../api/generated';

export type PlotSummary = Omit<ActivityTotals, 'activityCount'> & {
  /** Not limited to the season. */
  lastWateredAt: string | null;
};

/** Returns the totals of `season`. `activities` are those of one plot, newest first. */
export function summarizePlot(
  activities: Activity[],
  season: number,
  region: Region | null,
): PlotSummary {
  const seasonActivities = activities.filter(
    ({ at }) => getSeason(new Date(at), region) === season,
  );
  const { activityCount, ...totals } = calculateActivityTotals(seasonActivities);
  return {
    ...totals,
    lastWateredAt: activities.find(({ type }) => type === 'watering')?.at ?? null,
  };
}
