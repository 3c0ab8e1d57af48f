import type { Activity } from './records';
import { compareStrings } from './text';

/** Newest first. Timestamps are in UTC, so they sort as text. */
export function compareActivities(first: Activity, second: Activity): number {
  return compareStrings(second.at, first.at) || compareStrings(first.id, second.id);
}

/**
 * Returns `sortedActivities` without `removed` and with `added`, newest first. Activities older
 * than all of those are copied without being read, so a recent change does not sort the history.
 */
export function replaceActivities<Item extends Activity>(
  sortedActivities: Item[],
  removed: Item[],
  added: Item[],
): Item[] {
  const timestamps = [...removed, ...added].map(({ at }) => at);
  if (timestamps.length === 0) return sortedActivities;

  const oldestTimestamp = timestamps.reduce((oldest, at) => (at < oldest ? at : oldest));
  const olderIndex = sortedActivities.findIndex(({ at }) => at < oldestTimestamp);
  const splitIndex = olderIndex < 0 ? sortedActivities.length : olderIndex;
  const removedIds = new Set(removed.map(({ id }) => id));
  return sortedActivities
    .slice(0, splitIndex)
    .filter(({ id }) => !removedIds.has(id))
    .concat(added)
    .sort(compareActivities)
    .concat(sortedActivities.slice(splitIndex));
}
