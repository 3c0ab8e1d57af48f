import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export const notificationScreens = {
  Inbox: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
};
