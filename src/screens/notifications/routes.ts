import { InboxScreen } from './InboxScreen';

export const notificationScreens = {
  Inbox: InboxScreen,
};
