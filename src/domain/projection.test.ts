import { fitRegion, fitToSquare, projectToMeters, unprojectFromMeters } from './projection';

const ORIGIN = { lat: 60, lng: 10 };
const NORTH_EAST = { lat: 60.001, lng: 10.001 };

it('inverts its own projection', () => {
  expect(unprojectFromMeters(projectToMeters(NORTH_EAST, ORIGIN), ORIGIN)).toEqual({
    lat: expect.closeTo(NORTH_EAST.lat, 9),
    lng: expect.closeTo(NORTH_EAST.lng, 9),
  });
});

it('draws a degree of longitude half as long as one of latitude at 60°', () => {
  const [, offset] = fitToSquare([ORIGIN, NORTH_EAST], 100);

  expect(offset).toEqual({ x: expect.closeTo(25), y: expect.closeTo(-50) });
});

it('gives a single point the minimum span', () => {
  expect(fitRegion([ORIGIN], 111_195)).toEqual({
    center: ORIGIN,
    latDelta: 1,
    lngDelta: expect.closeTo(2),
  });
});
