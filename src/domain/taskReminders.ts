import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';

import { addCalendarDays, formatCalendarDate } from './calendarDates';
import type { Task } from './records';
import { buildAgenda } from './taskAgenda';
import { getMaxDueDate } from './tasks';

type DailyReminder = { date: Date; titles: string[] };

const REMINDER_HOUR = 8;

/** In the device's time zone. */
export function getReminderTime(dueDate: string): Date {
  return setHours(parseISO(dueDate), REMINDER_HOUR);
}

/** Returns, in date order, one reminder after `now` for each day with a due or projected task. */
export function listDailyReminders(openTasks: Task[], now: Date): DailyReminder[] {
  const startDate = formatCalendarDate(now);
  const agenda = buildAgenda(openTasks, {
    startDate,
    endDate: getMaxDueDate(startDate),
    // With `today` before the range, startDate lists projected occurrences and no overdue task.
    today: addCalendarDays(startDate, -1),
  });
  return Object.entries(agenda)
    .filter(([, entries]) => entries.length > 0)
    .map(([dueDate, entries]) => ({
      date: getReminderTime(dueDate),
      titles: entries.map(({ task }) => task.title),
    }))
    .filter(({ date }) => date > now);
}
