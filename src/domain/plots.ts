import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import type { CropCatalog } from './cropCatalog';
import type { Plot } from './records';
import { normalizeName } from './text';
import type { Coordinate, CropArea, PlotKind, UserResponse } from '../api/generated';

export type PlotLocation = Pick<Plot, 'centroid' | 'polygon' | 'isLocationDefaulted'>;

export type CropSeason = Pick<CropArea, 'crop' | 'season'>;

export const PLOT_KINDS = [
  'vegetable_garden',
  'market_garden',
  'field',
] as const satisfies PlotKind[];

const SORT_KEY_DIGIT_COUNT = 10;

/** Sorts numbers by value, so that "Bed 2" precedes "Bed 10". Archived plots come last. */
export function sortPlotsByName(plots: Plot[]): Plot[] {
  return sortBy(plots, 'archived', ({ name }) =>
    normalizeName(name).replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0')),
  );
}

/** Returns the normalized name of `plot`, then the search terms of its crops. */
export function listPlotSearchTerms({ name, crops }: Plot, catalog: CropCatalog): string[] {
  return [normalizeName(name), ...crops.flatMap(catalog.getSearchTerms)];
}

export function findHomeCoordinate({ homeLat, homeLng }: UserResponse): Coordinate | null {
  return homeLat !== null && homeLng !== null ? { lat: homeLat, lng: homeLng } : null;
}

/** Returns the home location, else the region's centroid. */
export function getDefaultLocation(user: UserResponse): PlotLocation {
  const origin = findHomeCoordinate(user) ?? user.region;
  if (!origin) throw new Error('getDefaultLocation requires a user with a home location or region');
  return {
    centroid: { lat: origin.lat, lng: origin.lng },
    polygon: null,
    isLocationDefaulted: true,
  };
}

export function getPlotLocation({ centroid, polygon, isLocationDefaulted }: Plot): PlotLocation {
  return { centroid, polygon, isLocationDefaulted };
}

export function isSameCropSeason(first: CropSeason, second: CropSeason): boolean {
  return first.crop === second.crop && first.season === second.season;
}

export function findCropAreaM2(cropAreas: CropArea[], cropSeason: CropSeason): number | null {
  return cropAreas.find((item) => isSameCropSeason(item, cropSeason))?.areaM2 ?? null;
}

/** Returns the plot's crops, then any other crop that has an area in `season`. */
export function listSeasonCrops(
  { crops, cropAreas }: { crops: string[]; cropAreas: CropSeason[] },
  season: number,
): string[] {
  const seasonAreas = cropAreas.filter((item) => item.season === season);
  return union(
    crops,
    seasonAreas.map(({ crop }) => crop),
  );
}

/** Returns an i18n key. The sum over crops has no limit, since crops follow each other in a bed. */
export function findCropAreaError(
  plot: Pick<Plot, 'areaM2'>,
  areaM2: number | null,
): string | null {
  return areaM2 !== null && areaM2 > plot.areaM2 ? 'plots.errors.cropAreaTooLarge' : null;
}

/** Sets the area of one crop in one season. A null `areaM2` removes it. */
export function setCropArea(plot: Plot, { crop, season }: CropSeason, areaM2: number | null): Plot {
  if (findCropAreaM2(plot.cropAreas, { crop, season }) === areaM2) return plot;
  const others = plot.cropAreas.filter((item) => !isSameCropSeason(item, { crop, season }));
  return { ...plot, cropAreas: areaM2 === null ? others : [...others, { crop, season, areaM2 }] };
}
