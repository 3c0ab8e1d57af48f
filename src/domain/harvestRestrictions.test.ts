import { findHarvestRestriction, listHarvestRestrictions } from './harvestRestrictions';
import type { Activity } from './records';
import { buildPlot } from '../../tests/factories';
import { buildTreatment } from '../../tests/treatmentFactories';

const plot = buildPlot();

function buildInterval(preHarvestIntervalDays: number, fields: Partial<Activity> = {}) {
  return buildTreatment(
    plot,
    { at: '2026-07-11T17:20:00Z', ...fields },
    { preHarvestIntervalDays },
  );
}

function findEarliestDate(at: string, activities: Activity[], crop = 'potato') {
  return findHarvestRestriction({ plotId: plot.id, crop, at }, activities, new Date())
    ?.earliestHarvestDate;
}

it.each([
  ['2026-07-11T08:00:00+02:00', undefined],
  ['2026-07-11T20:00:00+02:00', '2026-07-25'],
  ['2026-07-24T23:59:00+02:00', '2026-07-25'],
  ['2026-07-25T00:00:00+02:00', undefined],
])('gives a harvest at %s the earliest date %s', (at, expected) => {
  expect(findEarliestDate(at, [buildInterval(14)])).toBe(expected);
});

it.each<[string, Partial<Activity>, string | undefined]>([
  ['another crop', { crop: 'tomato' }, undefined],
  ['another plot', { plotId: buildPlot().id }, undefined],
  ['the whole plot', { crop: null }, '2026-07-25'],
])('evaluates a treatment of %s', (_title, fields, expected) => {
  expect(findEarliestDate('2026-07-14T08:00:00Z', [buildInterval(14, fields)])).toBe(expected);
});

it('matches another spelling of a custom crop', () => {
  const activities = [buildInterval(14, { crop: 'Yacón' })];

  expect(findEarliestDate('2026-07-14T08:00:00Z', activities, 'yacon')).toBe('2026-07-25');
});

it('uses the interval that ends last, whichever treatment is newer', () => {
  const activities = [buildInterval(3, { at: '2026-07-13T08:00:00Z' }), buildInterval(14)];

  expect(findEarliestDate('2026-07-14T08:00:00Z', activities)).toBe('2026-07-25');
});

it("omits a crop's interval that ends within a whole-plot interval", () => {
  const activities = [
    buildInterval(7),
    buildInterval(14, { crop: null }),
    buildInterval(21, { crop: 'tomato' }),
  ];

  const restrictions = listHarvestRestrictions(activities, '2026-07-14');

  expect(restrictions.map(({ activity }) => activity.crop)).toEqual(['tomato', null]);
});
