import { addDays } from 'date-fns/addDays';

import { formatTimestampBound } from './activityDays';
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
  const plotIds = new Set(
    Object.values(plotsById)
      .filter(({ name }) => normalizeName(name).includes(word))
      .map(({ id }) => id),
  );
  const cropMatches = new Map<string, boolean>();

  function matchCrop(cropId: string): boolean {
    let isMatch = cropMatches.get(cropId);
    if (isMatch === undefined) {
      isMatch = catalog.getSearchTerms(cropId).some((term) => term.includes(word));
      cropMatches.set(cropId, isMatch);
    }
    return isMatch;
  }

  return (activity) =>
    (activity.crop !== null && matchCrop(activity.crop)) ||
    plotIds.has(activity.plotId) ||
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

/** Normalizes the texts of `activities` ahead of the first query, which then costs no more than others. */
export function cacheSearchTexts(activities: Activity[]): void {
  activities.forEach(getSearchText);
}

export function filterActivities(
  activities: Activity[],
  filter: ActivityFilter,
  context: SearchContext,
): Activity[] {
  if (!isFilterActive(filter)) return activities;

  const { types, plotIds, cropIds, dateRange, query } = filter;
  const startBound = dateRange.startDate && formatTimestampBound(dateRange.startDate);
  const endBound = dateRange.endDate && formatTimestampBound(addDays(dateRange.endDate, 1));
  let matches = activities.filter(
    ({ type, plotId, crop, at }) =>
      (types.length === 0 || types.includes(type)) &&
      (plotIds.length === 0 || plotIds.includes(plotId)) &&
      (cropIds.length === 0 || (crop !== null && cropIds.includes(crop))) &&
      (!startBound || at >= startBound) &&
      (!endBound || at < endBound),
  );
  for (const word of normalizeName(query).split(' ').filter(Boolean)) {
    matches = matches.filter(createWordPredicate(word, context));
  }
  return matches;
}
