import compact from 'lodash/compact';
import union from 'lodash/union';

import type { Activity } from './records';
import type { ActivityType, QuantityUnit } from '../api/generated';

/** The fields that fit an activity type. */
export type ActivityRules = {
  /** The first is the default. Empty for a type without a quantity. */
  units: QuantityUnit[];
  /** When false, the activity can apply to a whole plot, and to several plots. */
  requiresCrop: boolean;
  requiresQuantity: boolean;
  hasItemCount: boolean;
  hasSalePrice: boolean;
  hasProduct: boolean;
  hasCompostFlag: boolean;
  isUndiluted: boolean;
};

const UNITS_BY_TYPE: Record<ActivityType, QuantityUnit[]> = {
  sowing: ['g', 'kg', 'unit'],
  harvest: ['kg', 'g'],
  watering: ['L'],
  fertilizing: ['kg', 'g', 'L'],
  treatment: ['g', 'kg', 'L'],
  maintenance: [],
};

/** While `stored` keeps its type, the fields it holds also fit, so that an edit erases none. */
export function getActivityRules(type: ActivityType, stored?: Activity): ActivityRules {
  const storedFields: Partial<Activity> = stored?.type === type ? stored : {};
  const isHarvest = type === 'harvest';
  const appliesProduct = type === 'fertilizing' || type === 'treatment';
  return {
    units: union(UNITS_BY_TYPE[type], compact([storedFields.unit])),
    requiresCrop: isHarvest || type === 'sowing',
    requiresQuantity: isHarvest,
    hasItemCount: isHarvest,
    hasSalePrice: isHarvest || typeof storedFields.salePricePerKgEur === 'number',
    hasProduct: appliesProduct || Boolean(storedFields.product),
    hasCompostFlag: type === 'fertilizing' || Boolean(storedFields.isCompost),
    isUndiluted: appliesProduct,
  };
}
