import compact from 'lodash/compact';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import type { Activity, Plot } from './records';
import { normalizeName } from './text';
import { M2_PER_HECTARE, STORED_DECIMALS } from './units';
import type { QuantityUnit, Treatment } from '../api/generated';

export const EMPTY_TREATMENT: Treatment = {
  authorizationNumber: null,
  target: null,
  treatedAreaM2: null,
  treatedAreaUnit: null,
  growthStage: null,
  preHarvestIntervalDays: null,
};

type RegisterField =
  'product' | 'authorizationNumber' | 'crop' | 'quantity' | 'treatedArea' | 'location';

type TreatmentSelection = { product: string; plotIds: string[]; crop: string | null };

/** Returns the treatments with `product` that have details, in the order of `activities`. */
export function listProductUses(activities: Activity[], product: string): Activity[] {
  const name = normalizeName(product);
  return activities.filter(
    (activity) =>
      activity.treatment && activity.product && normalizeName(activity.product) === name,
  );
}

/**
 * Returns the details last recorded for a product. Target and interval require the same crop, and
 * area and growth stage also the same plot. `activities` is sorted newest first.
 */
export function getTreatmentDefaults(
  { product, plotIds, crop }: TreatmentSelection,
  activities: Activity[],
): Treatment {
  const uses = listProductUses(activities, product);
  const cropUses = uses.filter((activity) => activity.crop === crop);
  const plotUse = cropUses.find(({ plotId }) => plotIds.length === 1 && plotId === plotIds[0]);
  return {
    ...EMPTY_TREATMENT,
    ...cropUses[0]?.treatment,
    authorizationNumber:
      uses.map(({ treatment }) => treatment?.authorizationNumber).find(Boolean) ?? null,
    treatedAreaM2: plotUse?.treatment?.treatedAreaM2 ?? null,
    treatedAreaUnit: plotUse?.treatment?.treatedAreaUnit ?? null,
    growthStage: plotUse?.treatment?.growthStage ?? null,
  };
}

export type TreatedArea = Pick<Treatment, 'treatedAreaM2' | 'treatedAreaUnit'>;

/** The total of several plots has no entered unit. */
export function getWholeArea(plots: Plot[]): TreatedArea {
  return {
    treatedAreaM2: round(sumBy(plots, 'areaM2'), STORED_DECIMALS),
    treatedAreaUnit: plots.length === 1 ? plots[0]?.areaUnit : null,
  };
}

/** Replaces the treated area of `activity`, a total over `plots`, with the share of its own plot. */
export function prorateTreatedArea(activity: Activity, plots: Plot[]): Activity {
  const { treatment } = activity;
  const plot = plots.find(({ id }) => id === activity.plotId);
  if (!plot || !treatment?.treatedAreaM2) return activity;

  const ratio = plot.areaM2 / sumBy(plots, 'areaM2');
  const treatedAreaM2 = round(treatment.treatedAreaM2 * ratio, STORED_DECIMALS) || null;
  return { ...activity, treatment: { ...treatment, treatedAreaM2 } };
}

/** Grams become kilograms, as in the exported register. */
export function calculateDosePerHectare({
  quantity,
  unit,
  treatment,
}: Activity): { quantity: number; unit: QuantityUnit } | null {
  if (quantity === null || unit === null || !treatment?.treatedAreaM2) return null;
  const dose = (quantity * M2_PER_HECTARE) / treatment.treatedAreaM2;
  return unit === 'g' ? { quantity: dose / 1000, unit: 'kg' } : { quantity: dose, unit };
}

/** Target, growth stage and pre-harvest interval do not apply to every product, so none is listed. */
export function listMissingFields(activity: Activity, plot: Plot | undefined): RegisterField[] {
  const { product, crop, quantity, treatment, lat } = activity;
  return compact<RegisterField>([
    !product && 'product',
    !treatment?.authorizationNumber && 'authorizationNumber',
    !crop && 'crop',
    quantity === null && 'quantity',
    !treatment?.treatedAreaM2 && 'treatedArea',
    lat === null && plot?.isLocationDefaulted && 'location',
  ]);
}
