import sortBy from 'lodash/sortBy';

import type { Plot } from './records';
import type { Coordinate, NearbyActivity, NearbyPlace, PlaceKind } from '../api/generated';

export const PLACE_KINDS = ['farm', 'market', 'garden'] as const satisfies PlaceKind[];

export const MAP_LAYERS = ['plot', 'activity', ...PLACE_KINDS] as const;

export type MapLayer = (typeof MAP_LAYERS)[number];

type MapContent =
  | { layer: 'plot'; plot: Plot }
  | { layer: 'activity'; activity: NearbyActivity }
  | { layer: PlaceKind; place: NearbyPlace };

export type MapItem = MapContent & { id: string; coordinate: Coordinate; distanceKm: number };

type MapSources = { plots: Plot[]; activities?: NearbyActivity[]; places?: NearbyPlace[] };

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceKm(start: Coordinate, end: Coordinate): number {
  const haversine =
    Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(start.lat * RADIANS_PER_DEGREE) *
      Math.cos(end.lat * RADIANS_PER_DEGREE) *
      Math.sin(((end.lng - start.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Sorts by distance from `origin`. The API's distances are from the center of its search. */
export function buildMapItems(
  { plots, activities = [], places = [] }: MapSources,
  origin: Coordinate,
): MapItem[] {
  function buildItem(id: string, { lat, lng }: Coordinate, content: MapContent): MapItem {
    const coordinate = { lat, lng };
    return { ...content, id, coordinate, distanceKm: calculateDistanceKm(origin, coordinate) };
  }

  const items = [
    ...plots.map((plot) => buildItem(plot.id, plot.centroid, { layer: 'plot', plot })),
    ...places.map((place) => buildItem(place.id, place, { layer: place.kind, place })),
    ...activities.map((activity) =>
      buildItem(activity.id, activity, { layer: 'activity', activity }),
    ),
  ];
  return sortBy(items, ({ distanceKm }) => distanceKm);
}
