import { startOfDay } from 'date-fns/startOfDay';

import type { Activity } from './records';

/** `date` is midnight in the device's time zone. */
export type ActivityDay = { date: Date; activities: Activity[] };

export type DayListItem =
  | { kind: 'day'; day: ActivityDay }
  | { kind: 'activity'; activity: Activity; isFirst: boolean; isLast: boolean };

/** Without its fraction and zone, a timestamp sorts before every format of the same second. */
const TIMESTAMP_SECONDS_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** `activities` is ordered newest first, so only the first timestamp of each day is parsed. */
export function groupActivitiesByDay(activities: Activity[]): ActivityDay[] {
  const days: ActivityDay[] = [];
  let day: ActivityDay | undefined;
  let dayStartTimestamp = '';
  for (const activity of activities) {
    if (!day || activity.at < dayStartTimestamp) {
      day = { date: startOfDay(activity.at), activities: [] };
      dayStartTimestamp = day.date.toISOString().slice(0, TIMESTAMP_SECONDS_LENGTH);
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
