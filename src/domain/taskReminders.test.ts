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
