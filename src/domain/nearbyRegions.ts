import round from 'lodash/round';

import { calculateDistanceKm, type MapItem } from './mapItems';
import { fitRegion, type MapRegion } from './projection';
import type { Plot } from './records';
import type { Coordinate } from '../api/generated';

export const NEARBY_RADIUS_KM = 25;

const RELOAD_DISTANCE_KM = 5;
const MAX_FRAMED_PLOT_DISTANCE_KM = 200;
const FRAME_MARGIN_FACTOR = 1.25;
/** About 1 km, so that the exact device position is in no URL or access log. */
const SEARCH_CENTER_DECIMALS = 2;
const PLOT_SPAN_METERS = 150;
const ITEM_SPAN_METERS = 3_000;

export function getNearbyRegion(center: Coordinate): MapRegion {
  return fitRegion([center], NEARBY_RADIUS_KM * 1000);
}

/** Returns a region centered on `centroid` that is wide enough to show the plots around it. */
export function getProfileRegion(centroid: Coordinate, plots: Plot[]): MapRegion {
  const distancesKm = plots
    .map((plot) => calculateDistanceKm(centroid, plot.centroid))
    .filter((distanceKm) => distanceKm <= MAX_FRAMED_PLOT_DISTANCE_KM);
  const radiusKm = Math.max(NEARBY_RADIUS_KM, Math.max(...distancesKm) * FRAME_MARGIN_FACTOR);
  return fitRegion([centroid], 2 * radiusKm * 1000);
}

export function getItemRegion(item: MapItem): MapRegion {
  return item.layer === 'plot'
    ? fitRegion(item.plot.polygon ?? [item.coordinate], PLOT_SPAN_METERS)
    : getPlaceRegion(item.coordinate);
}

export function getPlaceRegion(coordinate: Coordinate): MapRegion {
  return fitRegion([coordinate], ITEM_SPAN_METERS);
}

/** Returns `searchCenter` itself until the camera has moved far enough to need new results. */
export function getNextSearchCenter(
  searchCenter: Coordinate,
  cameraCenter: Coordinate,
): Coordinate {
  if (isNearCenter(searchCenter, cameraCenter)) return searchCenter;
  return {
    lat: round(cameraCenter.lat, SEARCH_CENTER_DECIMALS),
    lng: round(cameraCenter.lng, SEARCH_CENTER_DECIMALS),
  };
}

export function isNearCenter(center: Coordinate, coordinate: Coordinate): boolean {
  return calculateDistanceKm(center, coordinate) < RELOAD_DISTANCE_KM;
}
