import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { addCalendarDays, formatCalendarDate } from './calendarDates';
import type { Activity, Task } from './records';
import { compareStrings } from './text';

export const EMPTY_TASK: Task = {
  id: '',
  createdAt: '',
  title: '',
  plotId: null,
  dueDate: '',
  estMin: 0,
  status: 'open',
  activityType: null,
  crop: null,
  note: '',
  repeatEveryDays: null,
  activityId: null,
};

export function getMaxDueDate(today: string): string {
  return formatCalendarDate(addYears(parseISO(today), 1));
}

export function isOpenTask(task: Task): boolean {
  return task.status === 'open';
}

export function isOverdueTask(task: Task, today: string): boolean {
  return isOpenTask(task) && task.dueDate < today;
}

/** Returns the due date, or `today` once that has passed. */
export function getWorkDate(task: Task, today: string): string {
  return task.dueDate > today ? task.dueDate : today;
}

/** Orders by due date, then by creation. */
export function compareTasks(first: Task, second: Task): number {
  return (
    compareStrings(first.dueDate, second.dueDate) ||
    compareStrings(first.createdAt, second.createdAt) ||
    compareStrings(first.id, second.id)
  );
}

/** Keeps the latest due dates, so that a backlog never hides today. On one date, keeps the oldest. */
export function limitTasks(tasks: Task[], maxCount: number): Task[] {
  return orderBy(tasks, ['dueDate', 'createdAt'], ['desc', 'asc'])
    .slice(0, maxCount)
    .sort(compareTasks);
}

export function sumOpenMinutes(tasks: Task[]): number {
  return sumBy(tasks, (task) => (isOpenTask(task) ? task.estMin : 0));
}

/** A task without a type becomes maintenance, with its title as the note. */
export function buildActivityPrefill(task: Task): Partial<Activity> {
  return {
    type: task.activityType ?? 'maintenance',
    plotId: task.plotId ?? undefined,
    crop: task.crop,
    laborMin: task.estMin,
    note: task.activityType && task.activityType !== 'maintenance' ? '' : task.title,
  };
}

/** Returns null when the date is unknown, already past, or beyond the maximum due date. */
export function getFirstHarvestDate(
  sowing: Pick<Activity, 'at'>,
  daysToFirstHarvest: number | null | undefined,
  today: string,
): string | null {
  if (!daysToFirstHarvest) return null;
  const date = addCalendarDays(formatCalendarDate(new Date(sowing.at)), daysToFirstHarvest);
  return date >= today && date <= getMaxDueDate(today) ? date : null;
}
