import { weakMapMemoize } from '@reduxjs/toolkit';
import { addDays } from 'date-fns/addDays';
import memoize from 'lodash/memoize';

import { formatTimestampBound } from './activityDays';
import { findOlderIndex } from './activityOrder';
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

export function isFilterActive(filter: ActivityFilter): boolean {
  const { types, plotIds, cropIds, dateRange, query } = filter;
  return (
    [types, plotIds, cropIds, query.trim()].some(({ length }) => length > 0) ||
    Boolean(dateRange.startDate ?? dateRange.endDate)
  );
}

/** Records are immutable, so an entry stays valid for the lifetime of its key. */
const typedTextCache = new WeakMap<Activity, string>();

function getTypedText(activity: Activity): string {
  const { variety, product, note } = activity;
  if (!variety && !product && !note) return '';
  let text = typedTextCache.get(activity);
  if (text === undefined) {
    text = normalizeName([variety, product, note].join(' '));
    typedTextCache.set(activity, text);
  }
  return text;
}

/** Returns the normalized text of each activity. It is memoized, so a keystroke only compares. */
export const buildSearchIndex = weakMapMemoize(
  (activities: Activity[], catalog: CropCatalog, plotsById: Record<string, Plot>): string[] => {
    const getCropText = memoize((cropId: string) => catalog.getSearchTerms(cropId).join(' '));
    const getPlotText = memoize((plotId: string) => normalizeName(plotsById[plotId]?.name ?? ''));
    return activities.map((activity) => {
      const { crop, plotId } = activity;
      return [crop && getCropText(crop), getPlotText(plotId), getTypedText(activity)].join(' ');
    });
  },
);

function findFirstIndexBefore(activities: Activity[], date: Date): number {
  const bound = formatTimestampBound(date);
  return findOlderIndex(activities, (at) => at < bound);
}

/** `activities` is ordered newest first, so only those within the date range are read. */
export function filterActivities(
  activities: Activity[],
  filter: ActivityFilter,
  { catalog, plotsById }: SearchContext,
): Activity[] {
  if (!isFilterActive(filter)) return activities;

  const { types, plotIds, cropIds, dateRange, query } = filter;
  const { startDate, endDate } = dateRange;
  const startIndex = endDate ? findFirstIndexBefore(activities, addDays(endDate, 1)) : 0;
  const endIndex = startDate && findFirstIndexBefore(activities, startDate);
  const words = normalizeName(query).split(' ').filter(Boolean);
  const searchIndex = words.length > 0 && buildSearchIndex(activities, catalog, plotsById);

  return activities
    .slice(startIndex, endIndex)
    .filter(
      ({ type, plotId, crop }, index) =>
        (types.length === 0 || types.includes(type)) &&
        (plotIds.length === 0 || plotIds.includes(plotId)) &&
        (cropIds.length === 0 || (crop !== null && cropIds.includes(crop))) &&
        (!searchIndex || words.every((word) => searchIndex[startIndex + index]?.includes(word))),
    );
}
