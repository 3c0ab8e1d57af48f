import { calculateAreaM2, calculateCentroid, findPolygonError, roundCoordinate } from './polygons';

const SOUTH_WEST = { lat: 48, lng: -2 };
const NORTH_EAST = { lat: 48.0001, lng: -1.9999 };
const SOUTH_EAST = { lat: 48, lng: -1.9999 };
const NORTH_WEST = { lat: 48.0001, lng: -2 };
const RECTANGLE = [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST];

/** `text` lists "x,y" steps of 0.0001 degree. */
function parsePoints(text: string) {
  return text.split(' ').map((pair) => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return roundCoordinate({ lat: 48 + y / 10_000, lng: -2 + x / 10_000 });
  });
}

it('measures about 83 m² for a 0.0001 degree cell at 48° north', () => {
  expect(calculateAreaM2(RECTANGLE)).toBeCloseTo(83, 0);
});

it('measures the same area clockwise', () => {
  expect(calculateAreaM2([...RECTANGLE].reverse())).toBe(calculateAreaM2(RECTANGLE));
});

it('puts the centroid of a rectangle at its center', () => {
  expect(calculateCentroid(RECTANGLE)).toEqual({ lat: 48.00005, lng: -1.99995 });
});

it('refuses the corners of a rectangle out of perimeter order', () => {
  expect(findPolygonError([SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST])).toBe('crossingEdges');
});

it.each([
  ['a triangle', '0,0 1,0 0,1', null],
  ['a concave ring', '0,0 2,0 2,1 1,1 1,2 0,2', null],
  ['a vertex on a straight side', '0,0 1,0 2,0 1,1', null],
  ['a repeated vertex', '0,0 1,0 1,0 1,1 0,1', null],
  ['a ring closed on its first vertex', '0,0 1,0 1,1 0,0', null],
  ['two distinct vertices', '0,0 1,1 1,1', 'tooFewPoints'],
  ['a long diagonal line', '0,0 100,100 300,300', 'noArea'],
  ['a ring below 0.05 m²', '0,0 0.01,0 0,0.01', 'noArea'],
  ['a vertex that touches another edge', '0,0 9,3 9,9 3,1 0,9', 'crossingEdges'],
  ['an edge that overlaps the previous one', '0,0 9,3 3,1 0,9', 'crossingEdges'],
  ['edges that reverse twice on one line', '2,1 2,3 0,0 2,0 2,2', 'crossingEdges'],
])('validates %s', (_name, points, expectedError) => {
  expect(findPolygonError(parsePoints(points))).toBe(expectedError);
});
