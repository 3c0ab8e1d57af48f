import { createCropCatalog } from './cropCatalog';
import { findRotationConflict } from './rotation';
import { BRITTANY, buildActivity, buildPlot, CROPS } from '../../tests/factories';

const plot = buildPlot();
const catalog = createCropCatalog(CROPS, 'en');
const sowing = { plotId: plot.id, cropId: 'tomato', date: new Date('2026-04-01') };
const potatoHarvest = buildActivity(plot, { crop: 'potato', at: '2025-08-01T08:00:00Z' });

it('finds a crop of the same family in the previous season', () => {
  expect(findRotationConflict(sowing, [potatoHarvest], catalog, BRITTANY)).toBe('potato');
});

it.each([
  { crop: 'carrot' },
  { crop: 'Custom crop' },
  { plotId: 'another plot' },
  { at: '2024-08-01T08:00:00Z' },
  { at: '2026-02-01T08:00:00Z' },
])('ignores an activity with %j', (fields) => {
  const activities = [{ ...potatoHarvest, ...fields }];

  expect(findRotationConflict(sowing, activities, catalog, BRITTANY)).toBeNull();
});

it('ignores a perennial', () => {
  const crops = CROPS.map((crop) => ({ ...crop, isPerennial: true }));

  expect(
    findRotationConflict(sowing, [potatoHarvest], createCropCatalog(crops, 'en'), BRITTANY),
  ).toBeNull();
});

it('counts August and the next April as one season south of the equator', () => {
  const region = { ...BRITTANY, lat: -41 };

  expect(findRotationConflict(sowing, [potatoHarvest], catalog, region)).toBeNull();
});
