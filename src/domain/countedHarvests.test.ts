import { calculateCountedWeight, getItemWeightG } from './countedHarvests';
import { convertFromMetric, convertToMetric } from './units';
import { buildActivity, buildPlot } from '../../tests/factories';

it.each([
  [3, 250, { quantity: 750, unit: 'g' }],
  [24, 350, { quantity: 8.4, unit: 'kg' }],
])('stores %d × %d g as %j', (itemCount, itemWeightG, expected) => {
  expect(calculateCountedWeight(itemCount, itemWeightG, 'metric')).toEqual(expected);
});

it('reads back a weight each that was typed in ounces', () => {
  const weight = calculateCountedWeight(7, convertToMetric(12, 'g', 'imperial'), 'imperial');

  const itemWeightG = getItemWeightG(buildActivity(buildPlot(), { ...weight, itemCount: 7 }));

  expect(convertFromMetric(itemWeightG!, 'g', 'imperial')).toBe(12);
});
