import { listDailyReminders } from './taskReminders';
import { buildTask } from '../../tests/factories';

const NOW = new Date('2026-07-14T09:40:00+02:00');

it('makes one reminder of the tasks of a day', () => {
  const tasks = ['Weed', 'Mow'].map((title) => buildTask({ title, dueDate: '2026-07-15' }));

  expect(listDailyReminders(tasks, NOW)).toEqual([
    { date: new Date('2026-07-15T08:00:00+02:00'), titles: ['Weed', 'Mow'] },
  ]);
});

it('keeps the local hour after a daylight saving change', () => {
  const [reminder] = listDailyReminders([buildTask({ dueDate: '2026-10-25' })], NOW);

  expect(reminder?.date).toEqual(new Date('2026-10-25T08:00:00+01:00'));
});

it('omits a reminder whose time has passed', () => {
  expect(listDailyReminders([buildTask({ dueDate: '2026-07-14' })], NOW)).toEqual([]);
});

it('includes the later occurrences of an overdue repeating task, from today', () => {
  const task = buildTask({ dueDate: '2026-07-12', repeatEveryDays: 2 });

  const reminders = listDailyReminders([task], new Date('2026-07-14T07:00:00+02:00'));

  expect(reminders.slice(0, 3).map(({ date }) => date.getDate())).toEqual([14, 16, 18]);
});

it('omits an overdue task that does not repeat', () => {
  const task = buildTask({ dueDate: '2026-07-12' });

  expect(listDailyReminders([task], new Date('2026-07-14T07:00:00+02:00'))).toEqual([]);
});
