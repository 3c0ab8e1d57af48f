import { TaskFormScreen } from './TaskFormScreen';

export const plannerScreens = {
  TaskForm: TaskFormScreen,
};
