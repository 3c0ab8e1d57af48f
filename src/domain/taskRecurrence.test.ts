import {
  buildNextOccurrence,
  buildReopenedTask,
  convertToInterval,
  getNextOccurrenceId,
} from './taskRecurrence';
import { buildTask } from '../../tests/factories';

const NOW = new Date('2026-07-14T09:40:00+02:00');

it('derives the next id as a version 5 UUID in a fixed namespace', () => {
  expect(getNextOccurrenceId('7d444840-9dc0-41d1-b245-5ffdce74fad2')).toBe(
    '8fd651dd-181a-5c87-ae62-b51d6d80de3b',
  );
});

it.each([
  [14, { count: 2, unit: 'weeks' }],
  [10, { count: 10, unit: 'days' }],
])('converts %i days to %j', (dayCount, expectedInterval) => {
  expect(convertToInterval(dayCount)).toEqual(expectedInterval);
});

describe('buildNextOccurrence', () => {
  it.each([
    ['done on time', 'done', '2026-07-14', 3, '2026-07-17'],
    ['done early', 'done', '2026-07-16', 3, '2026-07-19'],
    ['done weeks late, on the same weekday', 'done', '2026-06-20', 7, '2026-07-18'],
    ['done a day late, after today', 'done', '2026-07-13', 1, '2026-07-15'],
    ['skipped a day late, today', 'skipped', '2026-07-13', 1, '2026-07-14'],
    ['done early, within a year', 'done', '2026-07-20', 365, '2027-07-14'],
  ] as const)('follows a task %s', (_description, status, dueDate, repeatEveryDays, expected) => {
    const task = buildTask({ status, dueDate, repeatEveryDays });

    expect(buildNextOccurrence(task, NOW)?.dueDate).toBe(expected);
  });

  it('is open and has no linked activity', () => {
    const task = buildTask({ status: 'done', repeatEveryDays: 3, activityId: 'activity-id' });

    expect(buildNextOccurrence(task, NOW)).toMatchObject({ status: 'open', activityId: null });
  });

  it('returns null for a task that does not repeat', () => {
    expect(buildNextOccurrence(buildTask({ status: 'done' }), NOW)).toBeNull();
  });
});

describe('buildReopenedTask', () => {
  const finishedTask = buildTask({ status: 'done', repeatEveryDays: 3, activityId: 'activity-id' });
  const nextTask = buildNextOccurrence(finishedTask, NOW)!;

  it('moves the open next occurrence back, with its edits and the linked activity', () => {
    expect(buildReopenedTask(finishedTask, { ...nextTask, title: 'Edited' })).toMatchObject({
      id: nextTask.id,
      title: 'Edited',
      dueDate: '2026-07-14',
      activityId: 'activity-id',
    });
  });

  it.each([
    ['finished', { ...nextTask, status: 'done' }],
    ['deleted', undefined],
  ] as const)('returns a non-repeating copy when the next occurrence is %s', (_state, task) => {
    const reopenedTask = buildReopenedTask(finishedTask, task);

    expect(reopenedTask).toMatchObject({ status: 'open', repeatEveryDays: null });
    expect([finishedTask.id, nextTask.id]).not.toContain(reopenedTask.id);
  });
});
