import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder, ReminderPermission, Reminders } from '../types';

const CHANNEL_ID = 'task-reminders';
/** iOS keeps at most this many pending notifications for an app. */
const MAX_PENDING_COUNT = 64;
/** iOS rounds a trigger down to the second, and throws when the result is not in the future. */
const MIN_LEAD_TIME_MS = 2_000;

const scheduleLock = new Mutex();

/** By default, a reminder that is due while the app is open is dropped. */
export function enableForegroundReminders(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

// Android 13 reports the status "denied" before the first request, so `canAskAgain` decides.
async function getPermission(): Promise<ReminderPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Creates the channel, or renames it after a change of language. */
async function configureChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

async function scheduleReminder({ date, title, body }: Reminder): Promise<void> {
  if (date.getTime() - Date.now() < MIN_LEAD_TIME_MS) return;
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

/** Uses local notifications only: the push token functions throw in Expo Go on Android. */
export const nativeReminders: Reminders = {
  getPermission,

  async requestPermission(channelName) {
    // Android 13 shows the prompt only once the app has a channel.
    await configureChannel(channelName);
    const { status } = await Notifications.requestPermissionsAsync();
    return status === 'granted' ? 'granted' : 'denied';
  },

  replaceReminders: (reminders, channelName) =>
    scheduleLock.runExclusive(async () => {
      await configureChannel(channelName);
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const reminder of reminders.slice(0, MAX_PENDING_COUNT)) {
        await scheduleReminder(reminder);
      }
    }),

  clearReminders: () =>
    scheduleLock.runExclusive(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  addPressListener(listener) {
    function handleResponse(): void {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) handleResponse();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
