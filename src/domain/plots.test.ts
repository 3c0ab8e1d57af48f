import { getDefaultLocation, listSeasonCrops, setCropArea, sortPlotsByName } from './plots';
import { BRITTANY, buildPlot, buildUser } from '../../tests/factories';

const TOMATO_2025 = { crop: 'tomato', season: 2025, areaM2: 10 };
const TOMATO_2026 = { crop: 'tomato', season: 2026, areaM2: 20 };
const plot = buildPlot({ crops: ['carrot'], cropAreas: [TOMATO_2025, TOMATO_2026] });

it('defaults to the home location, even on the prime meridian', () => {
  const location = getDefaultLocation(buildUser({ homeLat: 47, homeLng: 0 }));

  expect(location).toEqual({
    centroid: { lat: 47, lng: 0 },
    polygon: null,
    isLocationDefaulted: true,
  });
});

it('defaults to the region centroid without a home location', () => {
  expect(getDefaultLocation(buildUser()).centroid).toEqual({
    lat: BRITTANY.lat,
    lng: BRITTANY.lng,
  });
});

it('replaces the crop area of one season only', () => {
  expect(setCropArea(plot, TOMATO_2026, 15).cropAreas).toEqual([
    TOMATO_2025,
    { ...TOMATO_2026, areaM2: 15 },
  ]);
});

it('removes a crop area that is set to null', () => {
  expect(setCropArea(plot, TOMATO_2026, null).cropAreas).toEqual([TOMATO_2025]);
});

it('returns the same plot when the crop area is unchanged', () => {
  expect(setCropArea(plot, TOMATO_2025, 10)).toBe(plot);
});

it('lists a former crop in a season where it has an area', () => {
  expect(listSeasonCrops(plot, 2025)).toEqual(['carrot', 'tomato']);
});

it('sorts the numbers in plot names by value', () => {
  const plots = ['Tunnel 1', 'Bed 10', 'bed 2'].map((name) => buildPlot({ name }));

  expect(sortPlotsByName(plots).map(({ name }) => name)).toEqual(['bed 2', 'Bed 10', 'Tunnel 1']);
});

it('sorts archived plots last', () => {
  const archivedPlot = buildPlot({ name: 'Allotment', archived: true });

  expect(sortPlotsByName([archivedPlot, plot])).toEqual([plot, archivedPlot]);
});
