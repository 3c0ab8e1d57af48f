import { buildMapItems, calculateDistanceKm } from './mapItems';
import { buildPlot } from '../../tests/factories';
import { buildPlace } from '../../tests/mapFactories';

it('calculates the distance from Paris to London', () => {
  expect(
    calculateDistanceKm({ lat: 48.8566, lng: 2.3522 }, { lat: 51.5074, lng: -0.1278 }),
  ).toBeCloseTo(343.6, 0);
});

it('calculates a distance across the antimeridian', () => {
  expect(calculateDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(
    111.2,
    1,
  );
});

it('sorts by distance from the origin, whatever distanceKm the API returned', () => {
  const plot = buildPlot({ centroid: { lat: 48.2, lng: 0 } });
  const farPlace = buildPlace({ lat: 48.3, lng: 0, distanceKm: 1 });
  const nearPlace = buildPlace({ lat: 48.1, lng: 0, distanceKm: 20 });

  const items = buildMapItems(
    { plots: [plot], places: [farPlace, nearPlace] },
    { lat: 48, lng: 0 },
  );

  expect(items.map(({ id }) => id)).toEqual([nearPlace.id, plot.id, farPlace.id]);
});
