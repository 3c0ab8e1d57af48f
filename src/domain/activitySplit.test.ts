import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { randomUUID } from 'node:crypto';

import { splitActivity } from './activitySplit';
import { sumCostsEur } from './money';
import type { Activity } from './records';
import { buildActivity, buildPlot } from '../../tests/factories';

function splitWatering(areas: number[], fields: Partial<Activity>) {
  const plots = areas.map((areaM2) => buildPlot({ areaM2 }));
  const activity = buildActivity(plots[0]!, { type: 'watering', unit: 'L', ...fields });
  return splitActivity(activity, plots, randomUUID);
}

it('gives the remainders to the first of equal plots', () => {
  const costs = [{ label: 'Water', amountEur: 10 }];

  expect(splitWatering([50, 50, 50], { quantity: 100, laborMin: 10, costs })).toMatchObject([
    { quantity: 33.4, laborMin: 4, costs: [{ amountEur: 3.34 }] },
    { quantity: 33.3, laborMin: 3, costs: [{ amountEur: 3.33 }] },
    { quantity: 33.3, laborMin: 3, costs: [{ amountEur: 3.33 }] },
  ]);
});

it('keeps the share of a very small plot', () => {
  expect(splitWatering([1, 9999], { quantity: 10 })).toMatchObject([
    { quantity: 0.001 },
    { quantity: 9.999 },
  ]);
});

it('shares only the first activity, which holds the photos', () => {
  expect(splitWatering([1, 1], { photoUrls: ['/media/1'], shared: true })).toMatchObject([
    { photoUrls: ['/media/1'], shared: true },
    { photoUrls: [], shared: false },
  ]);
});

it('adds up to the entered totals for any areas', () => {
  const areasArbitrary = fc.array(fc.double({ min: 0.01, max: 1e6, noNaN: true }), {
    minLength: 1,
    maxLength: 43,
  });
  const amountArbitrary = fc.integer({ min: 1, max: 1e9 });

  fc.assert(
    fc.property(areasArbitrary, amountArbitrary, (areas, amount) => {
      const costs = [{ label: '', amountEur: amount / 100 }];

      const shares = splitWatering(areas, { quantity: amount / 1000, laborMin: amount, costs });

      expect(sumBy(shares, ({ quantity }) => Math.round((quantity ?? 0) * 1e6))).toBe(
        amount * 1000,
      );
      expect(sumBy(shares, 'laborMin')).toBe(amount);
      expect(sumCostsEur(shares.flatMap((share) => share.costs))).toBe(amount / 100);
    }),
    { seed: 1, numRuns: 500 },
  );
});
