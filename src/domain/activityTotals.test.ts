import { calculateActivityTotals, sumHarvestsByCrop } from './activityTotals';
import type { Activity } from './records';
import { buildActivity, buildPlot } from '../../tests/factories';

function sumActivities(...activities: Partial<Activity>[]) {
  const plot = buildPlot();
  return calculateActivityTotals(activities.map((fields) => buildActivity(plot, fields)));
}

it('adds harvests in g and kg', () => {
  expect(sumActivities({ quantity: 750, unit: 'g' }, { quantity: 2 }).harvestKg).toBe(2.75);
});

it('excludes fertilizer from the harvest weight', () => {
  expect(sumActivities({ type: 'fertilizing', quantity: 5 }).harvestKg).toBe(0);
});

it('counts only the liters of waterings as water', () => {
  const totals = sumActivities(
    { type: 'watering', quantity: 120, unit: 'L' },
    { type: 'treatment', quantity: 2, unit: 'L' },
  );

  expect(totals.waterL).toBe(120);
});

it('adds costs without a floating-point error', () => {
  const totals = sumActivities(
    { costs: [{ label: 'Twine', amountEur: 0.1 }] },
    { costs: [{ label: 'Labels', amountEur: 0.2 }] },
  );

  expect(totals.costEur).toBe(0.3);
});

it('sums the harvests of each crop, heaviest first', () => {
  const harvests = [
    buildActivity(buildPlot(), { crop: 'leek', quantity: 2 }),
    buildActivity(buildPlot(), { crop: 'radish', quantity: 2, itemCount: 8 }),
    buildActivity(buildPlot(), { crop: 'radish', quantity: 500, unit: 'g', itemCount: 2 }),
  ];

  expect(sumHarvestsByCrop(harvests)).toEqual([
    { cropId: 'radish', weightKg: 2.5, itemCount: 10, plotCount: 2 },
    { cropId: 'leek', weightKg: 2, itemCount: 0, plotCount: 1 },
  ]);
});
