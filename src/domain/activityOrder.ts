import max from 'lodash/max';
import min from 'lodash/min';
import sortedIndexBy from 'lodash/sortedIndexBy';

import type { Activity } from './records';
import { compareStrings } from './text';

/** Newest first. Timestamps are in UTC, so they sort as text. */
export function compareActivities(first: Activity, second: Activity): number {
  return compareStrings(second.at, first.at) || compareStrings(first.id, second.id);
}

/** Returns the index of the first activity whose time satisfies `isOlder`, by binary search. */
export function findOlderIndex(
  sortedActivities: Activity[],
  isOlder: (at: string) => boolean,
): number {
  return sortedIndexBy<Activity | null>(
    sortedActivities,
    null,
    (activity) => activity === null || isOlder(activity.at),
  );
}

/**
 * Returns `sortedActivities` without `removed` and with `added`, newest first. Only the period that
 * those span is sorted again.
 */
export function replaceActivities<Item extends Activity>(
  sortedActivities: Item[],
  removed: Item[],
  added: Item[],
): Item[] {
  const timestamps = [...removed, ...added].map(({ at }) => at);
  const [oldest, newest] = [min(timestamps), max(timestamps)];
  if (!oldest || !newest) return sortedActivities;

  const startIndex = findOlderIndex(sortedActivities, (at) => at <= newest);
  const endIndex = findOlderIndex(sortedActivities, (at) => at < oldest);
  const removedIds = new Set(removed.map(({ id }) => id));
  const period = sortedActivities
    .slice(startIndex, endIndex)
    .filter(({ id }) => !removedIds.has(id))
    .concat(added)
    .sort(compareActivities);
  return sortedActivities.slice(0, startIndex).concat(period, sortedActivities.slice(endIndex));
}
