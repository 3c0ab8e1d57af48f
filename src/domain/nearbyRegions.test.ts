import { getNextSearchCenter, getProfileRegion } from './nearbyRegions';
import { buildPlot } from '../../tests/factories';

const CENTROID = { lat: 48.2, lng: -2.9 };

it('widens the profile region to include a plot', () => {
  const region = getProfileRegion(CENTROID, [buildPlot({ centroid: { lat: 48.1, lng: -1.7 } })]);

  expect(region.center).toEqual(CENTROID);
  expect(CENTROID.lng + region.lngDelta / 2).toBeGreaterThan(-1.7);
});

it('does not widen the profile region for a distant plot', () => {
  const plot = buildPlot({ centroid: { lat: -21, lng: 55 } });

  expect(getProfileRegion(CENTROID, [plot])).toEqual(getProfileRegion(CENTROID, []));
});

it('keeps the search center after a short pan', () => {
  expect(getNextSearchCenter(CENTROID, { lat: 48.21, lng: -2.9 })).toBe(CENTROID);
});

it('rounds the search center after a long pan', () => {
  expect(getNextSearchCenter(CENTROID, { lat: 48.41234, lng: -2.90678 })).toEqual({
    lat: 48.41,
    lng: -2.91,
  });
});
