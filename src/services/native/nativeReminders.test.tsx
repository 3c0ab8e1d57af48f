import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { enableForegroundReminders, nativeReminders } from './nativeReminders';

const CHANNEL_NAME = 'Task reminders';
const DAY_MS = 86_400_000;
const notifications = jest.mocked(Notifications);

function buildReminder(delayMs: number) {
  return { date: new Date(Date.now() + delayMs), title: '1 task due today', body: 'Weed' };
}

it.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
  notifications.getPermissionsAsync.mockResolvedValueOnce({
    status,
    canAskAgain,
  } as Notifications.NotificationPermissionsStatus);

  expect(await nativeReminders.getPermission()).toBe(expected);
});

it('creates a channel for the permission request on Android only', async () => {
  await nativeReminders.requestPermission(CHANNEL_NAME);

  const expectedCount = Platform.OS === 'android' ? 1 : 0;
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCount);
});

it('schedules only the first 64 reminders', async () => {
  const reminders = Array.from({ length: 70 }, (_, index) => buildReminder((index + 1) * DAY_MS));

  await nativeReminders.replaceReminders(reminders, CHANNEL_NAME);

  const { calls } = notifications.scheduleNotificationAsync.mock;
  expect(calls.map(([{ trigger }]) => trigger)).toEqual(
    reminders.slice(0, 64).map(({ date }) => ({ type: 'date', date, channelId: 'task-reminders' })),
  );
});

it('skips a reminder that iOS would round to the past', async () => {
  await nativeReminders.replaceReminders([buildReminder(500)], CHANNEL_NAME);

  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('clears after a replacement that is still in progress', async () => {
  void nativeReminders.replaceReminders([buildReminder(DAY_MS)], CHANNEL_NAME);

  await nativeReminders.clearReminders();

  const { cancelAllScheduledNotificationsAsync: cancel, scheduleNotificationAsync } = notifications;
  expect(cancel.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    scheduleNotificationAsync.mock.invocationCallOrder[0]!,
  );
});

it('shows a reminder that is due while the app is open', async () => {
  const setNotificationHandler = jest.fn();
  Object.assign(Notifications, { setNotificationHandler });

  enableForegroundReminders();

  const behavior = await setNotificationHandler.mock.lastCall[0].handleNotification();
  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

describe('the press that launched the app', () => {
  beforeEach(() => {
    const response = {} as Notifications.NotificationResponse;
    notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  });

  it('is reported to a new listener', () => {
    const listener = jest.fn();

    nativeReminders.addPressListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is cleared once reported', () => {
    nativeReminders.addPressListener(jest.fn());

    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
