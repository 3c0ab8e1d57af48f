import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPlot, buildTask } from '../../../tests/factories';
import { pressControl } from '../../../tests/pressControl';
import { renderApp } from '../../../tests/renderApp';

const plots = [buildPlot()];

it('shows at 08:00 a task that was created at 14:30 the day before', async () => {
  jest.setSystemTime(new Date('2026-07-14T14:30:00+02:00'));
  const { restartApp } = await renderApp({ plots });
  await pressControl(/^Nothing due today/);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Mow');
  await pressControl('Tomorrow', 'radio');
  await pressControl('Save');
  await screen.findByText('Tomorrow · Mow');

  jest.setSystemTime(new Date('2026-07-15T08:00:00+02:00'));
  await restartApp();

  expect(await screen.findByRole('checkbox', { name: 'Mow' })).toBeOnTheScreen();
});

it('marks a task as overdue when midnight passes', async () => {
  jest.setSystemTime(new Date('2026-07-14T23:59:30+02:00'));
  await renderApp({ plots, tasks: [buildTask()] });

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

it('offers the activity after the last due task is completed', async () => {
  await renderApp({ plots, tasks: [buildTask({ title: 'Mow' })] });

  await pressControl('Mow', 'checkbox');

  expect(await screen.findByRole('button', { name: 'Log the activity' })).toBeOnTheScreen();
});

it("opens the Planner on the next task's day", async () => {
  await renderApp({ plots, tasks: [buildTask({ title: 'Mow', dueDate: '2026-09-02' })] });

  await pressControl('Wednesday 2 September · Mow');

  expect(await screen.findByRole('checkbox', { name: 'Mow' })).toBeOnTheScreen();
});

it("shows the first five of today's tasks, before any overdue one", async () => {
  const todayTasks = ['1', '2', '3', '4', '5', '6'].map((title) =>
    buildTask({ title, createdAt: `2026-07-0${title}T00:00:00Z` }),
  );

  await renderApp({ plots, tasks: [buildTask({ dueDate: '2026-07-01' }), ...todayTasks] });

  const checkboxes = await screen.findAllByRole('checkbox');
  expect(checkboxes.map(({ props }) => props.accessibilityLabel)).toEqual([
    '1',
    '2',
    '3',
    '4',
    '5',
  ]);
});
