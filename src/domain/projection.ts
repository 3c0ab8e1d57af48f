/** An equirectangular projection around an origin, for drawing and framing. Areas do not use it. */
import clamp from 'lodash/clamp';

import type { Coordinate } from '../api/generated';

/** The deltas are the full height and width, in degrees. */
export type MapRegion = { center: Coordinate; latDelta: number; lngDelta: number };

/** As on a screen, `x` grows eastward and `y` southward. */
export type Offset = { x: number; y: number };

const METERS_PER_DEGREE = 111_195;
const MAX_MAP_LATITUDE = 85;
const REGION_MARGIN_FACTOR = 1.6;

export function getMetersPerDegree({ lat }: Coordinate): Offset {
  return { x: METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180), y: METERS_PER_DEGREE };
}

export function projectToMeters(coordinate: Coordinate, origin: Coordinate): Offset {
  const scale = getMetersPerDegree(origin);
  return { x: (coordinate.lng - origin.lng) * scale.x, y: (origin.lat - coordinate.lat) * scale.y };
}

export function unprojectFromMeters({ x, y }: Offset, origin: Coordinate): Coordinate {
  const scale = getMetersPerDegree(origin);
  return {
    lat: clamp(origin.lat - y / scale.y, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE),
    lng: clamp(origin.lng + x / scale.x, -180, 180),
  };
}

function calculateBounds(points: Coordinate[]): MapRegion {
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return {
    center: { lat: (south + north) / 2, lng: (west + east) / 2 },
    latDelta: north - south,
    lngDelta: east - west,
  };
}

/** Returns a region that shows `points`, which must not be empty, with a margin. */
export function fitRegion(points: Coordinate[], minSpanMeters: number): MapRegion {
  const { center, latDelta, lngDelta } = calculateBounds(points);
  const scale = getMetersPerDegree(center);
  return {
    center,
    latDelta: Math.max(latDelta * REGION_MARGIN_FACTOR, minSpanMeters / scale.y),
    lngDelta: Math.max(lngDelta * REGION_MARGIN_FACTOR, minSpanMeters / scale.x),
  };
}

/** Scales `points` into a square of side `size` centered on (0, 0), keeping their proportions. */
export function fitToSquare(points: Coordinate[], size: number): Offset[] {
  const { center } = calculateBounds(points);
  const offsets = points.map((point) => projectToMeters(point, center));
  const radius = Math.max(...offsets.flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]));
  const scale = size / 2 / radius;
  return offsets.map(({ x, y }) => ({ x: x * scale, y: y * scale }));
}
