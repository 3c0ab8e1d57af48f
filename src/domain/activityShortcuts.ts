import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';
import union from 'lodash/union';
import uniq from 'lodash/uniq';

import type { Activity, Plot } from './records';

const HISTORY_LENGTH = 60;
const MAX_SHORTCUT_COUNT = 6;

export function getShortcutKey({ type, plotId, crop }: Activity): string {
  return [type, plotId, crop].join();
}

/**
 * Returns the latest activity of each recent combination of type, plot and crop: the most frequent
 * first, then the most recent. `activities` is ordered newest first.
 */
export function listRepeatableActivities(activities: Activity[], activePlots: Plot[]): Activity[] {
  const activePlotIds = new Set(activePlots.map(({ id }) => id));
  const candidates = new Map<string, { activity: Activity; repeatCount: number }>();
  for (const activity of activities.slice(0, HISTORY_LENGTH)) {
    if (!activePlotIds.has(activity.plotId)) continue;
    const key = getShortcutKey(activity);
    const candidate = candidates.get(key);
    if (candidate) candidate.repeatCount += 1;
    else candidates.set(key, { activity, repeatCount: 1 });
  }
  return orderBy([...candidates.values()], 'repeatCount', 'desc')
    .slice(0, MAX_SHORTCUT_COUNT)
    .map(({ activity }) => activity);
}

/** Returns the crops that more than one of `activePlots` lists, or has in its recent `activities`. */
export function listCropsOnSeveralPlots(activities: Activity[], activePlots: Plot[]): string[] {
  const recentActivities = activities.slice(0, HISTORY_LENGTH);
  const cropIds = activePlots.flatMap(({ id, crops }) =>
    union(crops, compact(recentActivities.map(({ plotId, crop }) => plotId === id && crop))),
  );
  return uniq(cropIds.filter((cropId, index) => cropIds.indexOf(cropId) < index));
}

/** Omits the fields of one occurrence: date, amounts, note, photos and the consent to share. */
export function buildRepeatPrefill(activity: Activity): Partial<Activity> {
  return pick(activity, [
    'type',
    'plotId',
    'crop',
    'variety',
    'unit',
    'product',
    'isCompost',
    'salePricePerKgEur',
  ]);
}
