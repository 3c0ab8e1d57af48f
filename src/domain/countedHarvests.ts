import round from 'lodash/round';

import type { Activity } from './records';
import { convertFromMetric, getHarvestKg, STORED_DECIMALS } from './units';
import type { UnitSystem } from '../api/generated';

/** The total is in g below 1 kg, or below 1 lb in the imperial system. */
export function calculateCountedWeight(
  itemCount: number,
  itemWeightG: number,
  system: UnitSystem,
): { quantity: number; unit: 'kg' | 'g' } {
  const totalG = itemCount * itemWeightG;
  return convertFromMetric(totalG / 1000, 'kg', system) < 1
    ? { quantity: round(totalG, STORED_DECIMALS), unit: 'g' }
    : { quantity: round(totalG / 1000, STORED_DECIMALS), unit: 'kg' };
}

/** Returns null for an activity that is not a counted harvest. */
export function getItemWeightG(activity: Activity): number | null {
  const weightKg = getHarvestKg(activity);
  if (!activity.itemCount || weightKg === 0) return null;
  return round((weightKg * 1000) / activity.itemCount, 3);
}
