import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';

import { addCalendarDays, countDaysBetween, DAYS_PER_WEEK } from './calendarDates';
import type { Task } from './records';
import { getNextDueDate } from './taskRecurrence';
import { isOpenTask, isOverdueTask, sumOpenMinutes } from './tasks';

/** A projected entry is a future occurrence of `task`, which is not a record yet. */
type AgendaEntry = { task: Task; isProjected: boolean };

/** Keyed by calendar date. */
export type Agenda = Record<string, AgendaEntry[]>;

/** `activityTypes` holds the distinct types of the open tasks. */
export type DaySummary = { openTaskCount: number; activityTypes: Task['activityType'][] };

/** `date` is null for the group of overdue tasks. */
type TaskGroup = { date: string | null; tasks: Task[] };

/**
 * Lists each day's open, projected and finished tasks, in that order, from `startDate` to `endDate`
 * inclusive. An overdue task appears on its due date and on `today`.
 */
export function buildAgenda(
  tasks: Task[],
  { startDate, endDate, today }: Record<'startDate' | 'endDate' | 'today', string>,
): Agenda {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const days = Array.from({ length: dayCount }, (): AgendaEntry[] => []);
  const agenda: Agenda = Object.fromEntries(
    days.map((entries, index) => [addCalendarDays(startDate, index), entries]),
  );
  const [openTasks, finishedTasks] = partition(tasks, isOpenTask);

  for (const task of openTasks) {
    const entry = { task, isProjected: false };
    agenda[task.dueDate]?.push(entry);
    if (isOverdueTask(task, today)) agenda[today]?.push(entry);
  }

  const minDate = startDate > today ? startDate : addCalendarDays(today, 1);
  for (const task of openTasks) {
    const { dueDate, repeatEveryDays } = task;
    if (repeatEveryDays === null) continue;
    let index = countDaysBetween(startDate, getNextDueDate(dueDate, repeatEveryDays, minDate));
    for (; index < dayCount; index += repeatEveryDays) {
      days[index]?.push({ task, isProjected: true });
    }
  }

  for (const task of finishedTasks) agenda[task.dueDate]?.push({ task, isProjected: false });
  return agenda;
}

export function summarizeDay(entries: AgendaEntry[]): DaySummary {
  const openTasks = entries.map(({ task }) => task).filter(isOpenTask);
  return {
    openTaskCount: openTasks.length,
    activityTypes: uniq(openTasks.map((task) => task.activityType)),
  };
}

/** Counts an overdue task once, although it appears on two days. */
export function sumWeekMinutes(agenda: Agenda, weekStartDate: string): number {
  const entries = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => agenda[addCalendarDays(weekStartDate, index)] ?? [],
  );
  return sumOpenMinutes(uniq(entries.flat()).map(({ task }) => task));
}

/** Groups by due date in the order of `tasks`, with all overdue tasks in one group. */
export function groupTasksByDate(tasks: Task[], today: string): TaskGroup[] {
  const groups = groupBy(tasks, (task) => (isOverdueTask(task, today) ? '' : task.dueDate));
  return Object.entries(groups).map(([date, groupTasks]) => ({
    date: date || null,
    tasks: groupTasks,
  }));
}
