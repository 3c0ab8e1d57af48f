import {
  EMPTY_FILTER,
  filterActivities,
  isFilterActive,
  type ActivityFilter,
} from './activityFilters';
import { createCropCatalog } from './cropCatalog';
import type { Activity } from './records';
import { buildActivity, buildPlot, CROPS } from '../../tests/factories';

const plot = buildPlot({ name: 'Pré du bas' });
const context = { catalog: createCropCatalog(CROPS, 'en'), plotsById: { [plot.id]: plot } };
const JUNE = { startDate: new Date(2026, 5, 1), endDate: new Date(2026, 5, 30) };

function matchActivity(fields: Partial<Activity>, filter: Partial<ActivityFilter>) {
  const activities = [buildActivity(plot, fields)];
  return filterActivities(activities, { ...EMPTY_FILTER, ...filter }, context).length === 1;
}

it.each([
  ['2026-05-31T23:59', false],
  ['2026-06-01T00:00', true],
  ['2026-06-30T18:00', true],
  ['2026-07-01T00:00', false],
])('matches local time %s against 1 to 30 June: %s', (localTime, expected) => {
  expect(matchActivity({ at: new Date(localTime).toISOString() }, { dateRange: JUNE })).toBe(
    expected,
  );
});

it('treats an absent date bound as open', () => {
  const dateRange = { endDate: JUNE.endDate };

  expect(matchActivity({ at: '2001-01-01T00:00:00Z' }, { dateRange })).toBe(true);
});

it('applies a query to the activities within a date range', () => {
  const activities = [
    buildActivity(plot, { at: '2026-07-10T10:00:00Z', note: 'Blight' }),
    buildActivity(plot, { at: '2026-06-20T10:00:00Z', note: 'Split skins' }),
    buildActivity(plot, { at: '2026-06-10T10:00:00Z', note: 'Blight' }),
    buildActivity(plot, { at: '2026-05-10T10:00:00Z', note: 'Blight' }),
  ];
  const filter = { ...EMPTY_FILTER, dateRange: JUNE, query: 'blight' };

  expect(filterActivities(activities, filter, context)).toEqual([activities[2]]);
});

it('accepts any of the selected types', () => {
  expect(matchActivity({ type: 'watering' }, { types: ['sowing', 'watering'] })).toBe(true);
});

it('requires every field of the filter to match', () => {
  expect(matchActivity({ type: 'harvest' }, { types: ['harvest'], plotIds: ['other'] })).toBe(
    false,
  );
});

it('excludes a whole-plot activity from a crop filter', () => {
  expect(matchActivity({ crop: null }, { cropIds: ['tomato'] })).toBe(false);
});

it.each([
  ['crop plural', { crop: 'tomato' }, 'TOMATOES'],
  ['crop synonym', { crop: 'courgette' }, 'zucchini'],
  ['custom crop', { crop: 'Yacón' }, 'yacon'],
  ['variety', { variety: 'Noire de Crimée' }, 'crimee'],
  ['product', { product: 'Purin d’ortie' }, "d'ortie"],
  ['plot name', {}, ' pre du '],
  ['note', { note: 'First signs\nof Blight' }, 'of blight'],
  ['crop and note together', { note: 'Split skins' }, 'split tomato'],
])('finds an activity by %s', (_, fields, query) => {
  expect(matchActivity(fields, { query })).toBe(true);
});

it('requires every word of the query to match', () => {
  expect(matchActivity({ note: 'Split skins' }, { query: 'split carrot' })).toBe(false);
});

it('treats a whitespace query as no filter', () => {
  expect(isFilterActive({ ...EMPTY_FILTER, query: '  ' })).toBe(false);
});
