import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import groupBy from 'lodash/groupBy';

import type { Task } from './records';

type DailyReminder = { date: Date; titles: string[] };

const REMINDER_HOUR = 8;

/** In the device's time zone. */
export function getReminderTime(dueDate: string): Date {
  return setHours(parseISO(dueDate), REMINDER_HOUR);
}

/** Returns one reminder for each due date whose time is after `now`, in the order of `openTasks`. */
export function listDailyReminders(openTasks: Task[], now: Date): DailyReminder[] {
  return Object.entries(groupBy(openTasks, (task) => task.dueDate))
    .map(([dueDate, tasks]) => ({
      date: getReminderTime(dueDate),
      titles: tasks.map((task) => task.title),
    }))
    .filter(({ date }) => date > now);
}
