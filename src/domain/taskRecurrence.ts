import { v5 as createNameBasedUuid } from 'uuid';

import {
  addCalendarDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  formatCalendarDate,
} from './calendarDates';
import type { Task } from './records';
import { getMaxDueDate, isOpenTask } from './tasks';

export type RepeatInterval = { count: number; unit: 'days' | 'weeks' };

/** Every device and app version must use this value, or they create different next occurrences. */
const OCCURRENCE_NAMESPACE = 'c1f0b7de-5a43-4e8b-9d26-7b3e41a9f5c8';

/** The server ignores a second create with the same id, so an occurrence has one successor. */
export function getNextOccurrenceId(taskId: string): string {
  return createNameBasedUuid(taskId, OCCURRENCE_NAMESPACE);
}

export function convertToInterval(repeatEveryDays: number): RepeatInterval {
  return repeatEveryDays % DAYS_PER_WEEK === 0
    ? { count: repeatEveryDays / DAYS_PER_WEEK, unit: 'weeks' }
    : { count: repeatEveryDays, unit: 'days' };
}

export function convertToDays({ count, unit }: RepeatInterval): number {
  return unit === 'weeks' ? count * DAYS_PER_WEEK : count;
}

/** Returns the first date of the series that is after `dueDate` and not before `minDate`. */
export function getNextDueDate(dueDate: string, repeatEveryDays: number, minDate: string): string {
  const intervalCount = Math.ceil(countDaysBetween(dueDate, minDate) / repeatEveryDays);
  return addCalendarDays(dueDate, Math.max(intervalCount, 1) * repeatEveryDays);
}

/** Missed dates are left out. Work done today is not due again today, but skipped work can be. */
export function buildNextOccurrence(finishedTask: Task, now: Date): Task | null {
  const { id, dueDate, status, repeatEveryDays } = finishedTask;
  if (repeatEveryDays === null) return null;

  const today = formatCalendarDate(now);
  const minDate = status === 'skipped' ? today : addCalendarDays(today, 1);
  const nextDueDate = getNextDueDate(dueDate, repeatEveryDays, minDate);
  const maxDueDate = getMaxDueDate(today);
  return {
    ...finishedTask,
    id: getNextOccurrenceId(id),
    createdAt: now.toISOString(),
    dueDate: nextDueDate < maxDueDate ? nextDueDate : maxDueDate,
    status: 'open',
    activityId: null,
  };
}

/**
 * Returns the open task that replaces `finishedTask`. For a repeating task, that is the open
 * `nextTask` at the earlier due date or, without one, a copy that does not repeat. Either has
 * another id, because the next occurrence id of `finishedTask` can be created only once.
 */
export function buildReopenedTask(finishedTask: Task, nextTask: Task | undefined): Task {
  const { id, dueDate, repeatEveryDays, activityId } = finishedTask;
  if (repeatEveryDays === null) return { ...finishedTask, status: 'open' };
  if (nextTask && isOpenTask(nextTask)) return { ...nextTask, dueDate, activityId };
  return {
    ...finishedTask,
    id: createNameBasedUuid(`${id}/reopened`, OCCURRENCE_NAMESPACE),
    status: 'open',
    repeatEveryDays: null,
  };
}
