/** Records are metric. Each metric unit has one imperial counterpart for input and display. */
import round from 'lodash/round';

import type { Activity } from './records';
import type { Language, UnitSystem } from '../api/generated';

/** Determines how a form formats and parses its number fields. */
export type InputSettings = { language: Language; unitSystem: UnitSystem };

/** The precision of quantities on the server. */
export const STORED_DECIMALS = 6;

export const M2_PER_HECTARE = 10_000;

const KG_PER_POUND = 0.45359237;
const LITERS_PER_GALLON = 3.785411784;
const M2_PER_SQUARE_FOOT = 0.09290304;

const IMPERIAL_UNITS = {
  kg: { symbol: 'lb', metricValue: KG_PER_POUND },
  g: { symbol: 'oz', metricValue: (KG_PER_POUND * 1000) / 16 },
  L: { symbol: 'gal', metricValue: LITERS_PER_GALLON },
  mm: { symbol: 'in', metricValue: 25.4 },
  km: { symbol: 'mi', metricValue: 1.609344 },
  'm²': { symbol: 'ft²', metricValue: M2_PER_SQUARE_FOOT },
  ha: { symbol: 'ac', metricValue: 0.40468564224 },
  'kg/m²': { symbol: 'lb/ft²', metricValue: KG_PER_POUND / M2_PER_SQUARE_FOOT },
  'L/m²': { symbol: 'gal/ft²', metricValue: LITERS_PER_GALLON / M2_PER_SQUARE_FOOT },
  '€/kg': { symbol: '€/lb', metricValue: 1 / KG_PER_POUND },
  '€/m²': { symbol: '€/ft²', metricValue: 1 / M2_PER_SQUARE_FOOT },
};

export type MetricUnit = keyof typeof IMPERIAL_UNITS;

export function getUnitSymbol(unit: MetricUnit, system: UnitSystem): string {
  return system === 'metric' ? unit : IMPERIAL_UNITS[unit].symbol;
}

export function convertToMetric(value: number, unit: MetricUnit, system: UnitSystem): number {
  const metricValue = system === 'metric' ? value : value * IMPERIAL_UNITS[unit].metricValue;
  return round(metricValue, STORED_DECIMALS);
}

/** Does not round, so that a number format rounds only once. */
export function convertForDisplay(value: number, unit: MetricUnit, system: UnitSystem): number {
  return system === 'metric' ? value : value / IMPERIAL_UNITS[unit].metricValue;
}

/** Rounds an imperial value to 4 decimals, which removes the rounding error of storage. */
export function convertFromMetric(value: number, unit: MetricUnit, system: UnitSystem): number {
  return system === 'metric' ? value : round(convertForDisplay(value, unit, system), 4);
}

/**
 * Returns the value for a number field. An imperial value gets the decimals of `value`, from 2 to 4,
 * and more for 3 significant digits. One typed in imperial units is stored with 6, so it gets 4.
 */
export function convertForInput(value: number, unit: MetricUnit, system: UnitSystem): number {
  if (system === 'metric') return value;
  const imperialValue = convertForDisplay(value, unit, system);
  const decimalCount = [2, 3].find(
    (count) => round(value, count) === value && imperialValue * 10 ** count >= 100,
  );
  return round(imperialValue, decimalCount ?? 4);
}

/** Returns 'ha' from one hectare upward, or from one acre in the imperial system. */
export function getAreaUnit(areaM2: number, system: UnitSystem): 'm²' | 'ha' {
  return convertFromMetric(areaM2 / M2_PER_HECTARE, 'ha', system) >= 1 ? 'ha' : 'm²';
}

/** Returns 0 for an activity that is not a harvest. */
export function getHarvestKg({ type, quantity, unit }: Activity): number {
  if (type !== 'harvest' || quantity === null) return 0;
  return unit === 'g' ? quantity / 1000 : quantity;
}
