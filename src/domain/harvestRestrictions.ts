import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import { addCalendarDays, formatCalendarDate } from './calendarDates';
import type { Activity } from './records';
import { normalizeName } from './text';

/** The pre-harvest interval of `activity`. Without a crop, it covers the whole plot. */
export type HarvestRestriction = { activity: Activity; earliestHarvestDate: string };

/** A null `at` stands for the current time. */
type Harvest = { plotId: string | undefined; crop: string | null; at: string | null };

/** Returns a calendar date, or null for an activity without a pre-harvest interval. */
export function getEarliestHarvestDate({ at, treatment }: Activity): string | null {
  const dayCount = treatment?.preHarvestIntervalDays;
  return dayCount ? addCalendarDays(formatCalendarDate(new Date(at)), dayCount) : null;
}

// A queued activity holds a custom crop as it was typed, until the server resolves its spelling.
function getCropKey({ crop }: Pick<Activity, 'crop'>): string {
  return normalizeName(crop ?? '');
}

/** Returns each crop's longest interval that has not ended on `date`, the last to end first. */
export function listHarvestRestrictions(
  plotActivities: Activity[],
  date: string,
): HarvestRestriction[] {
  const restrictions = plotActivities.flatMap((activity) => {
    const earliestHarvestDate = getEarliestHarvestDate(activity);
    return earliestHarvestDate && earliestHarvestDate > date
      ? [{ activity, earliestHarvestDate }]
      : [];
  });
  const longestRestrictions = uniqBy(
    orderBy(restrictions, 'earliestHarvestDate', 'desc'),
    ({ activity }) => getCropKey(activity),
  );
  // A whole-plot interval supersedes those that end earlier.
  const wholePlotIndex = longestRestrictions.findIndex(({ activity }) => activity.crop === null);
  return wholePlotIndex < 0
    ? longestRestrictions
    : longestRestrictions.slice(0, wholePlotIndex + 1);
}

/** Returns the longest interval that contains `harvest`. */
export function findHarvestRestriction(
  harvest: Harvest,
  activities: Activity[],
  now: Date,
): HarvestRestriction | undefined {
  const harvestTime = harvest.at ? Date.parse(harvest.at) : Infinity;
  const earlierTreatments = activities.filter(
    (activity) =>
      activity.treatment &&
      activity.plotId === harvest.plotId &&
      (activity.crop === null || getCropKey(activity) === getCropKey(harvest)) &&
      Date.parse(activity.at) <= harvestTime,
  );
  return listHarvestRestrictions(
    earlierTreatments,
    formatCalendarDate(new Date(harvest.at ?? now)),
  )[0];
}
