import { act, screen, waitFor } from '@testing-library/react-native';
import { getLastNotificationResponse, type NotificationResponse } from 'expo-notifications';
import { Linking } from 'react-native';

import { FakeReminders } from '../../../../dev/fakes/FakeReminders';
import { buildPlot, buildTask } from '../../../../tests/factories';
import { openPlanner } from '../../../../tests/openPlanner';
import { pressControl } from '../../../../tests/pressControl';
import { renderApp } from '../../../../tests/renderApp';

async function openWithReminders(reminders: FakeReminders) {
  let preferences = { mutedKinds: ['new_comment'] };
  return openPlanner({
    plots: [buildPlot()],
    tasks: [buildTask({ title: 'Mow', dueDate: '2026-07-15' })],
    services: { reminders },
    configureApi(api) {
      api.setHandler('GET /notifications/preferences', () => ({ data: preferences }));
      api.setHandler('PUT /notifications/preferences', ({ body }) => {
        preferences = body;
        return { data: body };
      });
    },
  });
}

async function openWithScheduledReminder() {
  const reminders = new FakeReminders('granted');
  const app = await openWithReminders(reminders);
  await waitFor(() => expect(reminders.scheduledReminders).toHaveLength(1));
  return { ...app, reminders };
}

describe('permission', () => {
  it('is not requested before the explanation is accepted', async () => {
    const reminders = new FakeReminders();
    await openWithReminders(reminders);

    await pressControl('Set up');

    expect(screen.getByText(/One notification at 08:00/)).toBeOnTheScreen();
    expect(reminders.permission).toBe('undetermined');
  });

  it('schedules the open tasks once granted', async () => {
    const reminders = new FakeReminders();
    await openWithReminders(reminders);
    await pressControl('Set up');

    await pressControl('Turn on reminders');

    await screen.findByText('Reminders are on.');
    expect(reminders.scheduledReminders).toEqual([
      { date: new Date('2026-07-15T08:00:00+02:00'), title: '1 task due today', body: 'Mow' },
    ]);
  });

  it('links to the system settings once denied', async () => {
    const reminders = new FakeReminders();
    reminders.promptAnswer = 'denied';
    await openWithReminders(reminders);
    await pressControl('Set up');
    await pressControl('Turn on reminders');

    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('schedule', () => {
  it('drops the reminder of a completed task', async () => {
    const { reminders } = await openWithScheduledReminder();
    await pressControl('List', 'radio');

    await pressControl('Mow', 'checkbox');

    await waitFor(() => expect(reminders.scheduledReminders).toEqual([]));
  });

  it('is emptied when reminders are turned off', async () => {
    const { reminders } = await openWithScheduledReminder();
    await pressControl('Task reminders');

    await pressControl('Turn off reminders');

    await waitFor(() => expect(reminders.scheduledReminders).toEqual([]));
  });

  it('is emptied at sign-out', async () => {
    const { reminders } = await openWithScheduledReminder();
    await pressControl('Profile and settings');
    await pressControl('Sign out');

    await pressControl('Sign out');

    await waitFor(() => expect(reminders.scheduledReminders).toEqual([]));
  });

  it('is kept when the system unmounts the app', async () => {
    const { reminders } = await openWithScheduledReminder();

    screen.unmount();
    await jest.runOnlyPendingTimersAsync();

    expect(reminders.scheduledReminders).toHaveLength(1);
  });
});

it('keeps the other muted kinds when reminders are turned off', async () => {
  const { api } = await openWithScheduledReminder();
  await pressControl('Task reminders');

  await pressControl('Turn off reminders');

  await waitFor(() =>
    expect(api.getRequests('PUT /notifications/preferences')[0]?.body).toEqual({
      mutedKinds: ['new_comment', 'task_digest'],
    }),
  );
});

describe('pressing a reminder', () => {
  it('opens the Planner from another screen', async () => {
    const { reminders } = await openWithScheduledReminder();
    await pressControl('Profile and settings');

    act(() => reminders.pressReminder());

    expect(await screen.findByRole('heading', { name: 'Planner' })).toBeOnTheScreen();
  });

  it('opens the Planner at launch', async () => {
    jest.mocked(getLastNotificationResponse).mockReturnValueOnce({} as NotificationResponse);

    await renderApp({ plots: [buildPlot()] });

    expect(await screen.findByRole('heading', { name: 'Planner' })).toBeOnTheScreen();
  });
});
