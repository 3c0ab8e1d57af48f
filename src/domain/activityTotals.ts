import type { ActivityDay } from './activityDays';
import { sumCostsEur } from './money';
import type { Activity } from './records';
import { getHarvestKg } from './units';
import type { CostLine } from '../api/generated';

export type ActivityTotals = {
  activityCount: number;
  harvestKg: number;
  waterL: number;
  costEur: number;
  laborMin: number;
};

export function calculateActivityTotals(activities: Activity[]): ActivityTotals {
  const totals = { activityCount: 0, harvestKg: 0, waterL: 0, laborMin: 0 };
  const costs: CostLine[] = [];
  for (const activity of activities) {
    const { type, quantity, unit } = activity;
    totals.activityCount += 1;
    totals.harvestKg += getHarvestKg(activity);
    totals.laborMin += activity.laborMin;
    if (type === 'watering' && unit === 'L') totals.waterL += quantity ?? 0;
    costs.push(...activity.costs);
  }
  return { ...totals, costEur: sumCostsEur(costs) };
}

export function calculateTotals(days: ActivityDay[]): ActivityTotals {
  return calculateActivityTotals(days.flatMap(({ activities }) => activities));
}
