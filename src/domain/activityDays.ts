import { startOfDay } from 'date-fns/startOfDay';

import type { Activity } from './records';

/** `date` is midnight in the device's time zone. */
export type ActivityDay = { date: Date; activities: Activity[] };

export type DayListItem =
  | { kind: 'day'; day: ActivityDay }
  | { kind: 'activity'; activity: Activity; isFirst: boolean; isLast: boolean };

const TIMESTAMP_SECONDS_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** Returns a text that sorts before every format of the timestamp `date`, and after earlier ones. */
export function formatTimestampBound(date: Date): string {
  return date.toISOString().slice(0, TIMESTAMP_SECONDS_LENGTH);
}

/**
 * Returns the first whole days that hold `minActivityCount` activities. `activities` is ordered
 * newest first, so only the first timestamp of each day is parsed.
 */
export function groupActivitiesByDay(
  activities: Activity[],
  minActivityCount: number,
): ActivityDay[] {
  const days: ActivityDay[] = [];
  let day: ActivityDay | undefined;
  let dayStartBound = '';
  for (const [index, activity] of activities.entries()) {
    if (!day || activity.at < dayStartBound) {
      if (index >= minActivityCount) break;
      day = { date: startOfDay(activity.at), activities: [] };
      dayStartBound = formatTimestampBound(day.date);
      days.push(day);
    }
    day.activities.push(activity);
  }
  return days;
}

/** Returns each day followed by its activities, for a virtualized list. */
export function flattenDays(days: ActivityDay[]): DayListItem[] {
  const items: DayListItem[] = [];
  for (const day of days) {
    items.push({ kind: 'day', day });
    day.activities.forEach((activity, index, { length }) =>
      items.push({
        kind: 'activity',
        activity,
        isFirst: index === 0,
        isLast: index === length - 1,
      }),
    );
  }
  return items;
}
