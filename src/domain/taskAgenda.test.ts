import { buildAgenda, groupTasksByDate, sumWeekMinutes, type Agenda } from './taskAgenda';
import { buildTask } from '../../tests/factories';

const RANGE = { startDate: '2026-07-13', endDate: '2026-07-26', today: '2026-07-14' };

function listEntryDates(agenda: Agenda) {
  return Object.entries(agenda).flatMap(([date, entries]) => entries.map(() => date));
}

describe('buildAgenda', () => {
  it('projects a repeating task up to the end date', () => {
    const agenda = buildAgenda([buildTask({ repeatEveryDays: 6 })], RANGE);

    expect(listEntryDates(agenda)).toEqual(['2026-07-14', '2026-07-20', '2026-07-26']);
  });

  it('projects into a range that starts after the due date', () => {
    const range = { ...RANGE, startDate: '2026-07-21' };

    const agenda = buildAgenda([buildTask({ repeatEveryDays: 7 })], range);

    expect(listEntryDates(agenda)).toEqual(['2026-07-21']);
  });

  it('lists an overdue task on its due date and today', () => {
    const agenda = buildAgenda([buildTask({ dueDate: '2026-07-13' })], RANGE);

    expect(listEntryDates(agenda)).toEqual(['2026-07-13', '2026-07-14']);
  });
});

describe('sumWeekMinutes', () => {
  it.each([
    ['an overdue task once', { dueDate: '2026-07-13' }, 20],
    ['each occurrence of a repeating task', { repeatEveryDays: 2 }, 60],
    ['nothing for a finished task', { status: 'done' }, 0],
    ['nothing for a task of the next week', { dueDate: '2026-07-20' }, 0],
  ] as const)('counts %s', (_description, fields, expectedMinutes) => {
    const agenda = buildAgenda([buildTask({ estMin: 20, ...fields })], RANGE);

    expect(sumWeekMinutes(agenda, '2026-07-13')).toBe(expectedMinutes);
  });
});

it('groups overdue tasks together and the others by due date', () => {
  const tasks = ['2026-07-01', '2026-07-13', '2026-07-14'].map((dueDate) => buildTask({ dueDate }));

  expect(groupTasksByDate(tasks, RANGE.today)).toEqual([
    { date: null, tasks: tasks.slice(0, 2) },
    { date: '2026-07-14', tasks: tasks.slice(2) },
  ]);
});
