import sumBy from 'lodash/sumBy';

import { sumCostsEur } from './money';
import type { Activity } from './records';
import { getSeason } from './seasons';
import { getHarvestKg } from './units';
import type { Region } from '../api/generated';

export type PlotSummary = {
  harvestKg: number;
  waterL: number;
  costEur: number;
  laborMin: number;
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
  const waterings = seasonActivities.filter(
    ({ type, unit }) => type === 'watering' && unit === 'L',
  );
  return {
    harvestKg: sumBy(seasonActivities, getHarvestKg),
    waterL: sumBy(waterings, ({ quantity }) => quantity ?? 0),
    costEur: sumCostsEur(seasonActivities.flatMap(({ costs }) => costs)),
    laborMin: sumBy(seasonActivities, 'laborMin'),
    lastWateredAt: activities.find(({ type }) => type === 'watering')?.at ?? null,
  };
}
