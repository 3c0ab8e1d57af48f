import { ActivityFormScreen } from './ActivityFormScreen';

export const activityFormScreens = {
  ActivityForm: ActivityFormScreen,
};
