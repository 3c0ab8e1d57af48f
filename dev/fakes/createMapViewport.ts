import type { Coordinate } from '../../src/api/generated';
import {
  getMetersPerDegree,
  projectToMeters,
  unprojectFromMeters,
  type MapRegion,
  type Offset,
} from '../../src/domain/projection';

/** Pixels are measured from the map's top left corner. */
type MapViewport = {
  metersPerPixel: number;
  visibleRegion: MapRegion;
  convertToPixel(coordinate: Coordinate): Offset;
  convertToCoordinate(pixel: Offset): Coordinate;
  getPannedRegion(translation: Offset): MapRegion;
  /** Keeps the coordinate under `focus`, by default the center, where it is. */
  getZoomedRegion(zoomFactor: number, focus?: Offset): MapRegion;
};

const MIN_METERS_PER_PIXEL = 0.02;
const MAX_METERS_PER_PIXEL = 5_000;

/** Fits `region` into a view of `width` by `height` pixels. */
export function createMapViewport(
  region: MapRegion,
  { width, height }: { width: number; height: number },
): MapViewport {
  const { center } = region;
  const scale = getMetersPerDegree(center);
  const centerPixel = { x: width / 2, y: height / 2 };
  const metersPerPixel = Math.max(
    (region.lngDelta * scale.x) / width,
    (region.latDelta * scale.y) / height,
  );

  function convertToCoordinate({ x, y }: Offset): Coordinate {
    const offset = {
      x: (x - centerPixel.x) * metersPerPixel,
      y: (y - centerPixel.y) * metersPerPixel,
    };
    return unprojectFromMeters(offset, center);
  }

  function buildRegion(pixel: Offset, resolution: number): MapRegion {
    const nextCenter = convertToCoordinate(pixel);
    const nextScale = getMetersPerDegree(nextCenter);
    return {
      center: nextCenter,
      latDelta: (height * resolution) / nextScale.y,
      lngDelta: (width * resolution) / nextScale.x,
    };
  }

  return {
    metersPerPixel,
    visibleRegion: buildRegion(centerPixel, metersPerPixel),
    convertToCoordinate,
    convertToPixel(coordinate) {
      const { x, y } = projectToMeters(coordinate, center);
      return { x: centerPixel.x + x / metersPerPixel, y: centerPixel.y + y / metersPerPixel };
    },
    getPannedRegion: ({ x, y }) =>
      buildRegion({ x: centerPixel.x - x, y: centerPixel.y - y }, metersPerPixel),
    getZoomedRegion(zoomFactor, focus = centerPixel) {
      const resolution = Math.min(
        Math.max(metersPerPixel / zoomFactor, MIN_METERS_PER_PIXEL),
        MAX_METERS_PER_PIXEL,
      );
      const ratio = resolution / metersPerPixel;
      const x = focus.x + (centerPixel.x - focus.x) * ratio;
      const y = focus.y + (centerPixel.y - focus.y) * ratio;
      return buildRegion({ x, y }, resolution);
    },
  };
}
