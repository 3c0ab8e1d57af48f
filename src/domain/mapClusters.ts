import Supercluster from 'supercluster';

import type { MapItem } from './mapItems';
import { fitRegion, type MapRegion } from './projection';
import type { Coordinate } from '../api/generated';

/** A marker that is not grouped is a cluster of one item. */
export type MapCluster = { coordinate: Coordinate; items: MapItem[] };

type ClusterIndex = Supercluster<{ item: MapItem }, object>;

const TILE_SIZE = 256;
const CLUSTER_RADIUS_PIXELS = 60;
const MAX_ZOOM = 20;
/** Markers just outside the viewport are rendered too, so that a short pan reveals them. */
const RENDER_MARGIN_RATIO = 0.8;
const MIN_EXPANSION_SPAN_METERS = 250;
const MAX_EXPANSION_RATIO = 0.8;

export function buildClusterIndex(items: MapItem[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS_PIXELS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
  });
  return index.load(
    items.map((item) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.coordinate.lng, item.coordinate.lat] },
      properties: { item },
    })),
  );
}

/** `mapWidth` is the width in points of the view that shows `region`. */
export function listClusters(
  index: ClusterIndex,
  region: MapRegion,
  mapWidth: number,
): MapCluster[] {
  const { center, latDelta, lngDelta } = region;
  // Above maxZoom the index returns single points, and those on one coordinate would overlap.
  const zoom = Math.min(Math.round(Math.log2((360 * mapWidth) / (TILE_SIZE * lngDelta))), MAX_ZOOM);
  const latRadius = latDelta * RENDER_MARGIN_RATIO;
  const lngRadius = lngDelta * RENDER_MARGIN_RATIO;

  return index
    .getClusters(
      [
        center.lng - lngRadius,
        center.lat - latRadius,
        center.lng + lngRadius,
        center.lat + latRadius,
      ],
      zoom,
    )
    .map(({ properties, geometry }) => {
      if ('item' in properties)
        return { coordinate: properties.item.coordinate, items: [properties.item] };
      const [lng = 0, lat = 0] = geometry.coordinates;
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      return { coordinate: { lat, lng }, items: leaves.map((leaf) => leaf.properties.item) };
    });
}

/** Returns the region that spreads out the cluster's items, or null when zooming in would not. */
export function findExpansionRegion(
  { items }: MapCluster,
  visibleRegion: MapRegion,
): MapRegion | null {
  const points = items.map(({ coordinate }) => coordinate);
  if (new Set(points.map(({ lat, lng }) => `${lat},${lng}`)).size === 1) return null;
  const region = fitRegion(points, MIN_EXPANSION_SPAN_METERS);
  const ratio = Math.max(
    region.latDelta / visibleRegion.latDelta,
    region.lngDelta / visibleRegion.lngDelta,
  );
  return ratio <= MAX_EXPANSION_RATIO ? region : null;
}
