import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlot, buildTask } from '../../../tests/factories';
import { buildErrorResponse } from '../../../tests/FakeApi';
import { fillField } from '../../../tests/fillField';
import { openPlanner } from '../../../tests/openPlanner';
import { pickDateTime } from '../../../tests/pickDateTime';
import { pressControl } from '../../../tests/pressControl';
import type { AppOptions } from '../../../tests/renderApp';

async function startTask(options?: AppOptions) {
  const app = await openPlanner(options);
  await pressControl('Add a task');
  await fillField('Title', 'Water the beds');
  return app;
}

it('creates a task with every field', async () => {
  const plot = buildPlot();
  const { api } = await startTask({ plots: [plot] });
  await pressControl('Tomorrow', 'radio');
  await pressControl('Watering', 'radio');
  await pressControl(/^Crop/);
  await pressControl('Tomato', 'radio');
  await pressControl(/^Time needed/);
  await fillField('Minutes needed', '20');
  await pressControl(/^Repeat/);
  await fillField('Repeat every', '3');
  await pressControl('weeks', 'radio');
  await fillField('Note', 'Use the rain barrel');

  await pressControl('Save');

  await waitFor(() => expect(api.getRecords('task')).toHaveLength(1));
  expect(api.getRecords('task')[0]).toMatchObject({
    title: 'Water the beds',
    plotId: plot.id,
    dueDate: '2026-07-15',
    activityType: 'watering',
    crop: 'tomato',
    estMin: 20,
    repeatEveryDays: 21,
    note: 'Use the rain barrel',
  });
});

it('sends one request for a double tap on Save', async () => {
  const { api } = await startTask();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Task planned for 14 July');
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  expect(api.getRequests('POST /tasks')).toHaveLength(1);
});

it('sends only the edited field', async () => {
  const task = buildTask({ repeatEveryDays: 14, activityType: 'maintenance' });
  const { api } = await openPlanner({ tasks: [task] });
  await pressControl(/^Tie up tomatoes/);
  await pressControl('Edit');
  await fillField('Title', 'Tie up beans');

  await pressControl('Save');

  await waitFor(() =>
    expect(api.getRequests(`PATCH /tasks/${task.id}`)[0]?.body).toEqual({ title: 'Tie up beans' }),
  );
});

it('rejects a blank title', async () => {
  await startTask();
  await fillField('Title', '  ');

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Say what needs doing/);
});

it('rejects a due date more than a year ahead', async () => {
  await startTask();
  await pressControl('Other', 'radio');
  pickDateTime(new Date('2027-07-15T00:00:00+02:00'));

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/within the next year/);
});

it('rejects an interval of more than a year', async () => {
  await startTask();
  await pressControl(/^Repeat/);
  await fillField('Repeat every', '366');

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/at least once a year/);
});

it('asks before it discards input', async () => {
  await startTask();

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('saves a refused task again from Not saved', async () => {
  const { api } = await startTask();
  api.setHandler('POST /tasks', () => buildErrorResponse(422, 'invalid_input'));
  await pressControl('Save');
  await pressControl('Review');
  api.clearHandler('POST /tasks');
  await pressControl(/^Fix/);

  await pressControl('Save');

  await waitFor(() => expect(api.getRecords('task')).toMatchObject([{ title: 'Water the beds' }]));
});
