import { screen } from '@testing-library/react-native';

import { buildTask } from '../../../tests/factories';
import { openPlanner } from '../../../tests/openPlanner';
import { pressControl } from '../../../tests/pressControl';

function listTaskTitles() {
  return screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
}

const TASKS = [
  buildTask({ title: 'Weed', dueDate: '2026-07-10', estMin: 10 }),
  buildTask({ title: 'Sow', dueDate: '2026-07-14', estMin: 30 }),
  buildTask({ title: 'Pick', dueDate: '2026-07-14', status: 'done' }),
  buildTask({ title: 'Mow', dueDate: '2026-07-19', estMin: 60 }),
  buildTask({ title: 'Prune', dueDate: '2026-08-01', estMin: 45 }),
];

describe('calendar', () => {
  it('lists overdue, due and finished tasks for today', async () => {
    await openPlanner({ tasks: TASKS });

    expect(listTaskTitles()).toEqual(['Weed', 'Sow', 'Pick']);
  });

  it('totals the open minutes of the day and the week', async () => {
    await openPlanner({ tasks: TASKS });

    expect(screen.getByText('40 min left · 1 h 40 this week')).toBeOnTheScreen();
  });

  it('lists the tasks of the pressed day', async () => {
    await openPlanner({ tasks: TASKS });

    await pressControl('Sunday 19 July, 1 task');

    expect(listTaskTitles()).toEqual(['Mow']);
  });

  it('selects the first day of the next month', async () => {
    await openPlanner({ tasks: TASKS });

    await pressControl('Next month');

    expect(screen.getByRole('button', { name: /1 August/, selected: true })).toBeOnTheScreen();
    expect(listTaskTitles()).toEqual(['Prune']);
  });

  it('collapses to the selected week', async () => {
    await openPlanner();

    await pressControl('July 2026');

    expect(screen.getAllByRole('button', { name: /^\w+day \d+ July$/ })).toHaveLength(7);
  });

  it('shows the days of the next month in a week that spans two', async () => {
    await openPlanner({ tasks: TASKS });
    await pressControl('July 2026');

    await pressControl('Next week');
    await pressControl('Next week');

    expect(screen.getByRole('button', { name: 'Saturday 1 August, 1 task' })).toBeOnTheScreen();
  });

  it('shows a future occurrence without a checkbox', async () => {
    await openPlanner({ tasks: [buildTask({ title: 'Water', repeatEveryDays: 3 })] });

    await pressControl('Friday 17 July, 1 task');

    expect(screen.getByText('Water')).toBeOnTheScreen();
    expect(listTaskTitles()).toEqual([]);
  });
});

describe('list', () => {
  it('groups open tasks as overdue, today and upcoming', async () => {
    await openPlanner({ tasks: TASKS });

    await pressControl('List', 'radio');

    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'Planner',
      'Overdue',
      'Today',
      'Sunday 19 July',
      'Saturday 1 August',
    ]);
  });

  it('shows finished tasks on request', async () => {
    await openPlanner({ tasks: TASKS });
    await pressControl('List', 'radio');

    await pressControl('Finished', 'radio');

    expect(listTaskTitles()).toEqual(['Pick']);
  });

  it('mounts under 60 rows of 2,000 tasks', async () => {
    await openPlanner({ tasks: Array.from({ length: 2_000 }, () => buildTask()) });

    await pressControl('List', 'radio');

    expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(60);
  });
});
