import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { convertToCents } from './money';
import type { Activity } from './records';
import { getHarvestKg } from './units';

export type ActivityTotals = {
  activityCount: number;
  harvestKg: number;
  waterL: number;
  costEur: number;
  laborMin: number;
};

export function calculateActivityTotals(activities: Activity[]): ActivityTotals {
  const totals = { activityCount: 0, harvestKg: 0, waterL: 0, laborMin: 0 };
  let costCents = 0;
  for (const activity of activities) {
    const { type, quantity, unit } = activity;
    totals.activityCount += 1;
    totals.harvestKg += getHarvestKg(activity);
    totals.laborMin += activity.laborMin;
    if (type === 'watering' && unit === 'L') totals.waterL += quantity ?? 0;
    for (const { amountEur } of activity.costs) costCents += convertToCents(amountEur);
  }
  return { ...totals, costEur: costCents / 100 };
}

type CropHarvest = {
  cropId: string;
  weightKg: number;
  itemCount: number;
  plotCount: number;
};

/** Heaviest first. */
export function sumHarvestsByCrop(harvests: Activity[]): CropHarvest[] {
  const cropHarvests = Object.entries(groupBy(harvests, 'crop')).map(([cropId, activities]) => ({
    cropId,
    weightKg: sumBy(activities, getHarvestKg),
    itemCount: sumBy(activities, ({ itemCount }) => itemCount ?? 0),
    plotCount: new Set(activities.map(({ plotId }) => plotId)).size,
  }));
  return orderBy(cropHarvests, 'weightKg', 'desc');
}
