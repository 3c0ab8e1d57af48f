import { getStartRegion } from './plotRegions';
import { getDefaultLocation } from './plots';
import { buildPlot, buildUser } from '../../tests/factories';

const user = buildUser({ homeLat: 47, homeLng: 1 });

it('starts a new plot beside the last placed one', () => {
  const neighbor = buildPlot();

  expect(getStartRegion(getDefaultLocation(user), [neighbor], user).center).toEqual(
    neighbor.centroid,
  );
});

it('starts a first plot at the home location', () => {
  expect(getStartRegion(getDefaultLocation(user), [], user).center).toEqual({ lat: 47, lng: 1 });
});

it('shows a wide region when no location is known', () => {
  const newUser = buildUser();

  expect(getStartRegion(getDefaultLocation(newUser), [], newUser).latDelta).toBeCloseTo(0.9);
});
