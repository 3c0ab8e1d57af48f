import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlot, buildTask } from '../../../tests/factories';
import type { FakeApi } from '../../../tests/FakeApi';
import { openPlanner } from '../../../tests/openPlanner';
import { pickDateTime } from '../../../tests/pickDateTime';
import { pressControl } from '../../../tests/pressControl';
import type { Task } from '../../domain/records';

const TUNNEL = buildPlot({ name: 'Tunnel', createdAt: '2026-02-01T00:00:00Z' });

function openWithTask(fields?: Partial<Task>) {
  return openPlanner({
    plots: [buildPlot({ createdAt: '2026-01-01T00:00:00Z' }), TUNNEL],
    tasks: [buildTask({ title: 'Pick', plotId: TUNNEL.id, ...fields })],
  });
}

function waitForTasks(api: FakeApi, expectedTasks: Partial<Task>[]) {
  return waitFor(() => expect(api.getRecords('task')).toMatchObject(expectedTasks));
}

describe('completing', () => {
  async function completeWithHarvest() {
    const app = await openWithTask({ activityType: 'harvest', crop: 'carrot', estMin: 25 });
    await pressControl('Pick', 'checkbox');
    await pressControl('Log the activity');
    fireEvent.changeText(await screen.findByLabelText(/^Quantity/), '4.2');
    await pressControl('Save');
    return app;
  }

  it('changes only the status when the activity is declined', async () => {
    const { api } = await openWithTask();

    await pressControl('Pick', 'checkbox');
    await pressControl('Not now');

    await waitForTasks(api, [{ status: 'done', activityId: null }]);
    expect(api.getRecords('activity')).toEqual([]);
  });

  it('is possible from the sheet of the task', async () => {
    const { api } = await openWithTask();
    await pressControl(/^Pick/);

    await pressControl('Mark as done');

    await waitForTasks(api, [{ status: 'done' }]);
  });

  it('prefills the activity with the plot, minutes, type and crop', async () => {
    const { api } = await completeWithHarvest();

    await waitFor(() =>
      expect(api.getRecords('activity')).toMatchObject([
        { plotId: TUNNEL.id, laborMin: 25, type: 'harvest', crop: 'carrot' },
      ]),
    );
  });

  it('focuses the quantity of a planned harvest', async () => {
    await openWithTask({ activityType: 'harvest', crop: 'carrot' });
    await pressControl('Pick', 'checkbox');

    await pressControl('Log the activity');

    expect(await screen.findByLabelText('Quantity')).toHaveProp('autoFocus', true);
  });

  it('shows the logged quantity on the task', async () => {
    await completeWithHarvest();

    expect(await screen.findByText('Tunnel · Logged 4.2 kg')).toBeOnTheScreen();
  });

  it('creates one next occurrence when reopened and completed again', async () => {
    const { api } = await openWithTask({ repeatEveryDays: 3 });
    await pressControl('Pick', 'checkbox');
    await pressControl('Not now');
    await pressControl('Pick', 'checkbox');

    await pressControl('Pick', 'checkbox');

    await waitForTasks(api, [{ status: 'done' }, { status: 'open', dueDate: '2026-07-17' }]);
  });

  it('can be undone after the activity is declined', async () => {
    await openWithTask();
    await pressControl('Pick', 'checkbox');
    await pressControl('Not now');

    await pressControl('Undo');

    expect(await screen.findByRole('checkbox', { name: 'Pick', checked: false })).toBeOnTheScreen();
  });

  it('offers no undo over the activity form', async () => {
    await openWithTask();
    await pressControl('Pick', 'checkbox');

    await pressControl('Log the activity');

    expect(screen.queryByText('Task done')).toBeNull();
  });

  it('offers no activity when the phone cannot store the change', async () => {
    const { device } = await openWithTask();
    device.storage.isFull = true;

    await pressControl('Pick', 'checkbox');

    expect(await screen.findByText(/Could not save on this phone/)).toBeOnTheScreen();
    expect(screen.queryByText('Log the activity')).toBeNull();
  });
});

it('creates the next occurrence of a skipped task', async () => {
  const { api } = await openWithTask({ repeatEveryDays: 7 });
  await pressControl(/^Pick/);

  await pressControl('Skip this time');

  await waitForTasks(api, [{ status: 'skipped' }, { status: 'open', dueDate: '2026-07-21' }]);
});

it('leaves one open occurrence when a skip is undone', async () => {
  const { api } = await openWithTask({ repeatEveryDays: 7 });
  await pressControl(/^Pick/);
  await pressControl('Skip this time');
  await waitForTasks(api, [{ status: 'skipped' }, { status: 'open' }]);

  await pressControl('Undo');

  await waitForTasks(api, [{ status: 'open', dueDate: '2026-07-14', repeatEveryDays: 7 }]);
});

it('says that a reopened occurrence of an ended series does not repeat', async () => {
  await openWithTask({ status: 'done', repeatEveryDays: 7 });

  await pressControl('Pick', 'checkbox');

  expect(await screen.findByText(/without its repeat$/)).toBeOnTheScreen();
});

describe('postponing', () => {
  async function openPostponeSheet() {
    const app = await openWithTask({ dueDate: '2026-07-10' });
    await pressControl(/^Pick/);
    await pressControl('Postpone');
    return app;
  }

  it('counts from today for an overdue task', async () => {
    const { api } = await openPostponeSheet();

    await pressControl('Tomorrow');

    await waitForTasks(api, [{ dueDate: '2026-07-15' }]);
  });

  it('shows the work that is already planned on each date', async () => {
    const dueDate = '2026-07-15';
    await openPlanner({
      tasks: [
        buildTask({ title: 'Pick', repeatEveryDays: 1 }),
        buildTask({ dueDate, estMin: 60 }),
        buildTask({ dueDate, estMin: 30 }),
      ],
    });
    await pressControl(/^Pick/);

    await pressControl('Postpone');

    expect(screen.getByRole('button', { name: 'Tomorrow' })).toHaveTextContent(/2 tasks · 1 h 30/);
  });

  it('takes the local day from the date picker', async () => {
    const { api } = await openPostponeSheet();
    await pressControl('Another date');

    pickDateTime(new Date('2026-09-01T00:00:00+02:00'));

    await waitForTasks(api, [{ dueDate: '2026-09-01' }]);
  });

  it('can be undone', async () => {
    await openPostponeSheet();
    await pressControl('Tomorrow');

    await pressControl('Undo');

    expect(await screen.findByText('10 July')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('removes the task', async () => {
    const { api } = await openWithTask();
    await pressControl(/^Pick/);

    await pressControl('Delete');

    await waitForTasks(api, []);
  });

  it('can be undone', async () => {
    await openWithTask();
    await pressControl(/^Pick/);
    await pressControl('Delete');

    await pressControl('Undo');

    expect(await screen.findByRole('checkbox', { name: 'Pick' })).toBeOnTheScreen();
  });
});
