import { area } from '@turf/area';
import { kinks } from '@turf/kinks';
import isEqual from 'lodash/isEqual';
import meanBy from 'lodash/meanBy';
import round from 'lodash/round';

import type { Coordinate } from '../api/generated';

type PolygonError = 'tooFewPoints' | 'crossingEdges' | 'noArea';

/** About 1 cm. */
const COORDINATE_DECIMALS = 7;

export function roundCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat: round(lat, COORDINATE_DECIMALS), lng: round(lng, COORDINATE_DECIMALS) };
}

function convertToGeoJson(points: Coordinate[]): { type: 'Polygon'; coordinates: number[][][] } {
  const ring = [...points, ...points.slice(0, 1)].map(({ lat, lng }) => [lng, lat]);
  return { type: 'Polygon', coordinates: [ring] };
}

/** Returns the geodesic area, rounded to 0.1 m² below 100 m² and to 1 m² from there. */
export function calculateAreaM2(points: Coordinate[]): number {
  const areaM2 = area(convertToGeoJson(points));
  return round(areaM2, areaM2 < 100 ? 1 : 0);
}

/** Returns the mean of the vertices. */
export function calculateCentroid(points: Coordinate[]): Coordinate {
  return roundCoordinate({ lat: meanBy(points, 'lat'), lng: meanBy(points, 'lng') });
}

function scaleToIntegers({ lat, lng }: Coordinate): Coordinate {
  const scale = 10 ** COORDINATE_DECIMALS;
  return { lat: Math.round(lat * scale), lng: Math.round(lng * scale) };
}

function areCollinear(first: Coordinate, second: Coordinate, third: Coordinate): boolean {
  return (
    (second.lng - first.lng) * (third.lat - first.lat) ===
    (second.lat - first.lat) * (third.lng - first.lng)
  );
}

/** Returns true when an edge runs back along the previous one. */
function hasOverlappingEdges(ring: Coordinate[]): boolean {
  return ring.some((next, index) => {
    const [previous, vertex] = [ring.at(index - 2), ring.at(index - 1)];
    if (!previous || !vertex || !areCollinear(previous, vertex, next)) return false;
    const dotProduct =
      (vertex.lng - previous.lng) * (next.lng - vertex.lng) +
      (vertex.lat - previous.lat) * (next.lat - vertex.lat);
    return dotProduct < 0;
  });
}

/**
 * Returns an error for every ring that the server refuses, given `points` from roundCoordinate.
 * The checks run on integers, because floating-point error hides a vertex that lies on an edge.
 */
export function findPolygonError(points: Coordinate[]): PolygonError | null {
  const vertices = points
    .map(scaleToIntegers)
    .filter((vertex, index, ring) => !isEqual(vertex, ring.at(index - 1)));
  const [first, second, ...others] = vertices;
  if (!first || !second || others.length === 0) return 'tooFewPoints';
  // A long straight ring has a nonzero geodesic area.
  if (others.every((vertex) => areCollinear(first, second, vertex))) return 'noArea';
  // kinks skips parallel edges.
  if (hasOverlappingEdges(vertices)) return 'crossingEdges';
  if (kinks(convertToGeoJson(vertices)).features.length > 0) return 'crossingEdges';
  return calculateAreaM2(points) > 0 ? null : 'noArea';
}
