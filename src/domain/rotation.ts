import type { CropCatalog } from './cropCatalog';
import type { Activity } from './records';
import { getSeason } from './seasons';
import type { Region } from '../api/generated';

/**
 * Returns the id of a crop of the sown crop's family that was logged on its plot in the previous
 * season. Perennials and custom crops have no conflict.
 */
export function findRotationConflict(
  sowing: { plotId: string; cropId: string; date: Date },
  activities: Activity[],
  catalog: CropCatalog,
  region: Region | null,
): string | null {
  const sownCrop = catalog.findCrop(sowing.cropId);
  if (!sownCrop || sownCrop.isPerennial) return null;

  const previousSeason = getSeason(sowing.date, region) - 1;
  const conflict = activities.find(
    ({ plotId, crop, at }) =>
      plotId === sowing.plotId &&
      crop !== null &&
      catalog.findCrop(crop)?.family === sownCrop.family &&
      getSeason(new Date(at), region) === previousSeason,
  );
  return conflict?.crop ?? null;
}
