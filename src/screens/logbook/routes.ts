import { ActivityDetailScreen } from './ActivityDetailScreen';
import { NotSavedScreen } from './NotSavedScreen';

export const logbookScreens = {
  ActivityDetail: ActivityDetailScreen,
  NotSaved: NotSavedScreen,
};
