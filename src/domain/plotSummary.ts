import { calculateActivityTotals, type ActivityTotals } from './activityTotals';
import type { Activity } from './records';
import { getSeason } from './seasons';
import { getHarvestKg } from './units';
import type { Region } from '../api/generated';

export type PlotSummary = Omit<ActivityTotals, 'activityCount'> & {
  /** Has an entry for each crop logged in the season, the most recently logged first. */
  harvestKgByCrop: Map<string, number>;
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
  const harvestKgByCrop = new Map<string, number>();
  for (const activity of seasonActivities) {
    const { crop } = activity;
    if (crop) harvestKgByCrop.set(crop, (harvestKgByCrop.get(crop) ?? 0) + getHarvestKg(activity));
  }
  return {
    ...totals,
    harvestKgByCrop,
    lastWateredAt: activities.find(({ type }) => type === 'watering')?.at ?? null,
  };
}
