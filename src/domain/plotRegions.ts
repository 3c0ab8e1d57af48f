import { findHomeCoordinate, type PlotLocation } from './plots';
import { fitRegion, type MapRegion } from './projection';
import type { Coordinate, UserResponse } from '../api/generated';

const OUTLINE_SPAN_METERS = 15;
const POINT_SPAN_METERS = 120;
const PROFILE_REGION_SPAN_METERS = 100_000;

export function getPointRegion(point: Coordinate): MapRegion {
  return fitRegion([point], POINT_SPAN_METERS);
}

export function getLocationRegion({ centroid, polygon }: PlotLocation): MapRegion {
  return polygon ? fitRegion(polygon, OUTLINE_SPAN_METERS) : getPointRegion(centroid);
}

/**
 * Returns the region to start placing a plot in: its own location, else that of the last of
 * `otherLocations` that was placed, else the home location, else a wide view of the default.
 */
export function getStartRegion(
  location: PlotLocation,
  otherLocations: PlotLocation[],
  user: UserResponse,
): MapRegion {
  if (!location.isLocationDefaulted) return getLocationRegion(location);
  const neighbor = otherLocations.findLast(({ isLocationDefaulted }) => !isLocationDefaulted);
  const point = neighbor?.centroid ?? findHomeCoordinate(user);
  return point ? getPointRegion(point) : fitRegion([location.centroid], PROFILE_REGION_SPAN_METERS);
}
