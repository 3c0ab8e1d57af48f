import memoize from 'lodash/memoize';

import type { ActivityDay } from './activityDays';
import type { CropCatalog } from './cropCatalog';
import type { DateRange } from './dateRanges';
import type { Activity, Plot } from './records';
import { normalizeName } from './text';
import type { ActivityType } from '../api/generated';

/** An activity must satisfy every field. An empty list accepts any value. */
export type ActivityFilter = {
  types: ActivityType[];
  plotIds: string[];
  cropIds: string[];
  dateRange: DateRange;
  query: string;
};

export const EMPTY_FILTER: ActivityFilter = {
  types: [],
  plotIds: [],
  cropIds: [],
  dateRange: {},
  query: '',
};

/** What a query is matched against, besides the activity's own text fields. */
export type SearchContext = { catalog: CropCatalog; plotsById: Record<string, Plot> };

type ActivityPredicate = (activity: Activity) => boolean;

export function isFilterActive(filter: ActivityFilter): boolean {
  const { types, plotIds, cropIds, dateRange, query } = filter;
  return (
    [types, plotIds, cropIds, query.trim()].some(({ length }) => length > 0) ||
    Boolean(dateRange.startDate ?? dateRange.endDate)
  );
}

/** Crops and plots repeat across activities, so each distinct one is matched once. */
function createWordPredicate(
  word: string,
  { catalog, plotsById }: SearchContext,
): ActivityPredicate {
  const matchCrop = memoize((cropId: string) =>
    catalog.getSearchTerms(cropId).some((term) => term.includes(word)),
  );
  const matchPlot = memoize((plotId: string) =>
    normalizeName(plotsById[plotId]?.name ?? '').includes(word),
  );
  return (activity) =>
    (activity.crop !== null && matchCrop(activity.crop)) ||
    matchPlot(activity.plotId) ||
    getSearchText(activity).includes(word);
}

/** Records are immutable, so an entry stays valid for the lifetime of its key. */
const searchTextCache = new WeakMap<Activity, string>();

function getSearchText(activity: Activity): string {
  const { variety, product, note } = activity;
  if (!variety && !product && !note) return '';
  let searchText = searchTextCache.get(activity);
  if (searchText === undefined) {
    searchText = normalizeName([variety, product, note].join(' '));
    searchTextCache.set(activity, searchText);
  }
  return searchText;
}

/** Returns the days that have a matching activity, each with only those activities. */
export function filterDays(
  days: ActivityDay[],
  { types, plotIds, cropIds, dateRange, query }: ActivityFilter,
  context: SearchContext,
): ActivityDay[] {
  const startTime = dateRange.startDate?.getTime() ?? -Infinity;
  const endTime = dateRange.endDate?.getTime() ?? Infinity;
  const wordPredicates = normalizeName(query)
    .split(' ')
    .filter(Boolean)
    .map((word) => createWordPredicate(word, context));
  const matchActivity: ActivityPredicate = (activity) =>
    (types.length === 0 || types.includes(activity.type)) &&
    (plotIds.length === 0 || plotIds.includes(activity.plotId)) &&
    (cropIds.length === 0 || (activity.crop !== null && cropIds.includes(activity.crop))) &&
    wordPredicates.every((matchWord) => matchWord(activity));

  return days
    .filter(({ date }) => date.getTime() >= startTime && date.getTime() <= endTime)
    .map(({ date, activities }) => ({ date, activities: activities.filter(matchActivity) }))
    .filter(({ activities }) => activities.length > 0);
}
